/** The server writes every body image in this form, and escapes `<` in text. */
const BODY_IMAGE_PATTERN = /<img\b[^<]*?\ssrc="(\/images\/[\w-]+)"/g;

/** Returns the root-relative URLs of the lead image and the body images. */
export function listImageUrls(article: { imageUrl: string | null; bodyHtml: string }): string[] {
  const bodyUrls = Array.from(article.bodyHtml.matchAll(BODY_IMAGE_PATTERN), (match) => match[1]);
  return [article.imageUrl, ...bodyUrls].filter((url) => typeof url === 'string');
}
