import { randomUUID } from 'node:crypto';

import type { Category, Schemas } from '@/api/types';

import type { Newsroom } from './newsroom';

export const ALERT_TITLE = 'Cyclone makes landfall near Puri';
export const ALERT_ARTICLE_TEXT = 'Coastal districts have opened their shelters.';

/** Publishes an English article and its alert, and returns the id that both have. */
export async function publishBreakingStory(newsroom: Newsroom): Promise<string> {
  const id = randomUUID();
  const [category] = await newsroom.getJson<Category[]>('/categories?section=read&lang=en');
  await newsroom.publishItem(`/articles/${id}`, {
    lang: 'en',
    categoryId: category?.id,
    title: 'Cyclone crosses the coast',
    bodyHtml: `<p>${ALERT_ARTICLE_TEXT}</p>`,
    publishedAt: new Date().toISOString(),
    shareUrl: 'https://news.example/cyclone',
  });
  await newsroom.publishItem(`/alerts/${id}`, { articleId: id, title: ALERT_TITLE });
  return id;
}

/** The API caches GET /alerts, so a change takes up to 5 s to show here. */
export async function fetchAlertIds(newsroom: Newsroom): Promise<string[]> {
  const alerts = await newsroom.getJson<Schemas['Alert'][]>('/alerts?lang=en');
  return alerts.map(({ id }) => id);
}
