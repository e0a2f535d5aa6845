import type { ReactElement } from 'react';

import { type ApiClient, getData } from '@/api/client';
import type { ArticleListItem, Page, VideoListItem } from '@/api/types';
import { ArticleCard, ArticleListSkeleton } from '@/components/article-card';
import { openArticle } from '@/components/open-article';
import { openVideo } from '@/components/open-video';
import { VideoListSkeleton, VideoRow } from '@/components/video-row';
import type { Language } from '@/domain/language';
import type { ItemKind } from '@/domain/retention';
import type { FileService } from '@/services/files';

import { readArticleDocuments, readVideoDocuments } from './saved-documents';
import type { SearchDocument } from './text-index';

export type SearchItem = ArticleListItem | VideoListItem;

/** The results loaded so far. `fetchPage` continues them from `nextCursor`. */
export type ResultSequence<Item> = Page<Item> & {
  fetchPage?: (cursor: string) => Promise<Page<Item>>;
};

/** What differs between searching the Read section and the Play section. */
export type SearchScope<Item> = {
  kind: ItemKind;
  fetchPage: (
    api: ApiClient,
    query: { q: string; lang: Language; before?: string },
    signal?: AbortSignal,
  ) => Promise<Page<Item> & { interpretedQuery: string | null }>;
  readSavedDocuments: (files: FileService, lang: Language) => Promise<SearchDocument<Item>[]>;
  renderRow: (item: Item, props: { detail: string; onPress: () => void }) => ReactElement;
  skeleton: ReactElement;
  openItem: (item: Item, sequence: ResultSequence<Item>) => void;
};

export const ARTICLE_SCOPE: SearchScope<ArticleListItem> = {
  kind: 'article',
  fetchPage: (api, query, signal) =>
    getData(api.GET('/search/articles', { params: { query }, signal })),
  readSavedDocuments: readArticleDocuments,
  renderRow: (article, props) => <ArticleCard article={article} {...props} />,
  skeleton: <ArticleListSkeleton />,
  openItem: (article, sequence) => openArticle(article.id, sequence),
};

export const VIDEO_SCOPE: SearchScope<VideoListItem> = {
  kind: 'video',
  fetchPage: (api, query, signal) =>
    getData(api.GET('/search/videos', { params: { query }, signal })),
  readSavedDocuments: readVideoDocuments,
  renderRow: (video, props) => <VideoRow video={video} {...props} />,
  skeleton: <VideoListSkeleton />,
  openItem: openVideo,
};
