import type { Article, Category, Page, Schemas, Video } from '@/api/types';

/** The time at which every test starts: 9 January 2027, 12:00 in India. */
export const NOW = Date.parse('2027-01-09T06:30:00Z');

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function getIsoTimeAgo(ageMs: number): string {
  return new Date(NOW - ageMs).toISOString();
}

export function createArticle(overrides: Partial<Article> = {}): Article {
  const id = overrides.id ?? 'a1';
  return {
    id,
    lang: 'en',
    categoryId: 'science',
    categoryName: 'Science',
    title: `Headline ${id}`,
    imageUrl: null,
    publishedAt: getIsoTimeAgo(12 * MINUTE_MS),
    readCount: 0,
    summary: `Summary ${id}`,
    bodyHtml: `<p>Body ${id}</p>`,
    shareUrl: `https://news.example/${id}`,
    updatedAt: null,
    imageAlt: null,
    correctionNote: null,
    isExcerpt: false,
    ...overrides,
  };
}

/** Returns the articles a1 to a`count`, newest first. */
export function createArticles(count: number, overrides: Partial<Article> = {}): Article[] {
  return Array.from({ length: count }, (_, index) =>
    createArticle({
      id: `a${index + 1}`,
      publishedAt: getIsoTimeAgo((index + 12) * MINUTE_MS),
      ...overrides,
    }),
  );
}

export function createVideo(overrides: Partial<Video> = {}): Video {
  const id = overrides.id ?? 'v1';
  return {
    id,
    lang: 'en',
    categoryId: 'bulletins',
    categoryName: 'Bulletins',
    title: `Video ${id}`,
    thumbUrl: null,
    durationSec: 192,
    publishedAt: getIsoTimeAgo(12 * MINUTE_MS),
    viewCount: 0,
    description: `Description ${id}`,
    streamUrl: `https://streams.example/${id}.m3u8`,
    shareUrl: `https://news.example/${id}`,
    ...overrides,
  };
}

export function createCategory(overrides: Partial<Category> = {}): Category {
  return { id: 'science', section: 'read', lang: 'en', name: 'Science', order: 1, ...overrides };
}

/** Returns an alert published at the fake clock's current time. */
export function createAlert(overrides: Partial<Schemas['Alert']> = {}): Schemas['Alert'] {
  const articleId = overrides.articleId ?? 'a1';
  return {
    id: `alert-${articleId}`,
    articleId,
    lang: 'en',
    title: `Alert ${articleId}`,
    publishedAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + DAY_MS).toISOString(),
    ...overrides,
  };
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}
