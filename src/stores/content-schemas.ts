import * as v from 'valibot';

import type { Article, ArticleListItem, Video, VideoListItem } from '@/api/types';
import { LANGUAGES } from '@/domain/language';

// These schemas define stored formats. A field added here needs a default, such as
// v.optional(v.string(), ''), so that what an earlier release stored still opens.

const listItemEntries = {
  id: v.string(),
  lang: v.picklist(LANGUAGES),
  categoryId: v.string(),
  categoryName: v.string(),
  title: v.string(),
  publishedAt: v.string(),
};

export const articleListItemSchema = v.object({
  ...listItemEntries,
  imageUrl: v.nullable(v.string()),
  readCount: v.number(),
}) satisfies v.GenericSchema<unknown, ArticleListItem>;

export const articleSchema = v.object({
  ...articleListItemSchema.entries,
  summary: v.string(),
  bodyHtml: v.string(),
  shareUrl: v.string(),
  updatedAt: v.nullable(v.string()),
  imageAlt: v.nullable(v.string()),
  correctionNote: v.nullable(v.string()),
  isExcerpt: v.boolean(),
}) satisfies v.GenericSchema<unknown, Article>;

export const videoListItemSchema = v.object({
  ...listItemEntries,
  thumbUrl: v.nullable(v.string()),
  durationSec: v.number(),
  viewCount: v.number(),
}) satisfies v.GenericSchema<unknown, VideoListItem>;

export const videoSchema = v.object({
  ...videoListItemSchema.entries,
  description: v.string(),
  streamUrl: v.string(),
  shareUrl: v.string(),
}) satisfies v.GenericSchema<unknown, Video>;
