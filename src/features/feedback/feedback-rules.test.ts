import openApi from '../../../server/openapi.json';

import {
  EMAIL_PATTERN,
  getMessageLength,
  isValidReplyEmail,
  MAXIMUM_DEVICE_LENGTH,
  MAXIMUM_EMAIL_LENGTH,
  MESSAGE_LENGTH,
} from './feedback-rules';

it("has the limits of the server's FeedbackInput", () => {
  expect(openApi.components.schemas.FeedbackInput.properties).toMatchObject({
    message: { minLength: MESSAGE_LENGTH.minimum, maxLength: MESSAGE_LENGTH.maximum },
    device: { maxLength: MAXIMUM_DEVICE_LENGTH },
    replyEmail: {
      anyOf: [{ maxLength: MAXIMUM_EMAIL_LENGTH, pattern: EMAIL_PATTERN.source }, { type: 'null' }],
    },
  });
});

it.each([
  ['an emoji as one character', '🙏🙏', 2],
  ['a vowel sign as one character', 'किसान', 5],
  ['inner whitespace', 'a \n b', 5],
  ['no surrounding whitespace', ' \n\u00a0abc\u0085\u001f ', 3],
  ['no NUL or lone surrogate', 'a\u0000b\ud83dc', 3],
])('counts %s', (_description, message, expectedLength) => {
  expect(getMessageLength(message)).toBe(expectedLength);
});

it.each(['', ' ', 'asha@example.com ', "a.d'souza+tv@mail.example.co.in"])(
  'accepts the reply address "%s"',
  (address) => {
    expect(isValidReplyEmail(address)).toBe(true);
  },
);

it.each(['asha', 'asha@example', '@example.com', 'asha k@example.com', 'a@b.in, c@d.in'])(
  'rejects the reply address "%s"',
  (address) => {
    expect(isValidReplyEmail(address)).toBe(false);
  },
);

it('rejects a reply address of more than 254 characters', () => {
  expect(isValidReplyEmail(`${'a'.repeat(243)}@example.com`)).toBe(false);
});
