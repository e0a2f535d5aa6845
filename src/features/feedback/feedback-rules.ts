export const FEEDBACK_TYPES = ['suggestion', 'bug'] as const;
export type FeedbackType = (typeof FEEDBACK_TYPES)[number];

export type FeedbackValues = { type: FeedbackType; message: string; replyEmail: string };

// A test compares these limits with the server's OpenAPI file.
export const MESSAGE_LENGTH = { minimum: 10, maximum: 1000 } as const;
export const MAXIMUM_DEVICE_LENGTH = 200;
export const MAXIMUM_EMAIL_LENGTH = 254;
export const EMAIL_PATTERN =
  /^[A-Za-z0-9_%+'-]+(\.[A-Za-z0-9_%+'-]+)*@([A-Za-z0-9-]+\.)+[A-Za-z][A-Za-z0-9-]+$/;

/** NUL and lone surrogates: with the `u` flag, the range does not match half of a pair. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Python's str.strip also removes U+001C to U+001F and U+0085. */
const SURROUNDING_WHITESPACE = /^[\s\x1C-\x1F\x85]+|[\s\x1C-\x1F\x85]+$/g;

/** Removes everything that the server would remove, so that both count the same text. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').replace(SURROUNDING_WHITESPACE, '');
}

/** Counts code points, as the server does. `message.length` counts an emoji twice. */
export function getMessageLength(message: string): number {
  return Array.from(cleanText(message)).length;
}

/** An empty address is valid, because the field is optional. */
export function isValidReplyEmail(text: string): boolean {
  const address = cleanText(text);
  return address === '' || (address.length <= MAXIMUM_EMAIL_LENGTH && EMAIL_PATTERN.test(address));
}
