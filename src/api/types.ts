import type { components } from './schema';

export type Schemas = components['schemas'];

export type Article = Schemas['Article'];
export type ArticleListItem = Schemas['ArticleListItem'];
export type Category = Schemas['Category'];
export type Video = Schemas['Video'];
export type VideoListItem = Schemas['VideoListItem'];
export type Withdrawal = Schemas['Withdrawal'];

export type Page<Item> = { items: Item[]; nextCursor: string | null };
