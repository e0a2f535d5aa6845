import type { VideoListItem } from '@/api/types';
import { CategoryStrip } from '@/components/category-strip';
import { EmptyCategoryPanel } from '@/components/empty-category-panel';
import { OfflineBanner } from '@/components/offline-banner';
import { OfflinePanel } from '@/components/offline-panel';
import { openVideo } from '@/components/open-video';
import { PagedListView } from '@/components/paged-list-view';
import { Skeleton } from '@/components/skeleton';
import { VideoRow, VideoRowBlocks } from '@/components/video-row';
import type { Language } from '@/domain/language';
import { useTranslation } from '@/locales/use-translation';
import { useSelectedCategory } from '@/queries/use-categories';

import { LeadVideoBlock, LeadVideoCard } from './lead-video-card';
import { MostWatchedRow } from './most-watched-row';
import { useMostWatched, useVideoList } from './queries';

const SKELETON_ROW_COUNT = 5;

/** The category strip and the list of one language. */
export function VideoFeed({ lang }: { lang: Language }) {
  const { t } = useTranslation();
  const [categoryId, setCategoryId] = useSelectedCategory('play', lang);
  const list = useVideoList(lang, categoryId);
  const mostWatched = useMostWatched(lang, list.isScrolled);
  const { status } = list;
  const hasItems = list.items.length > 0;
  const hasRanking = categoryId === null;

  function renderItem({ item, index }: { item: VideoListItem; index: number }) {
    if (index > 0) return <VideoRow video={item} onPress={openVideo} />;
    return (
      <>
        <LeadVideoCard video={item} />
        {hasRanking && <MostWatchedRow {...mostWatched} />}
      </>
    );
  }

  return (
    <>
      {status === 'offline' && hasItems && <OfflineBanner updatedAt={list.updatedAt} />}
      <CategoryStrip
        section="play"
        allLabel={t('videos.latest')}
        categoryId={categoryId}
        onChange={setCategoryId}
      />
      {status === 'offline' && !hasItems && <OfflinePanel message={t('videos.offlineMessage')} />}
      {status === 'ready' && !hasItems && <EmptyCategoryPanel kind="video" />}
      {(status === 'loading' || hasItems) && (
        <PagedListView
          key={categoryId}
          list={list}
          renderItem={renderItem}
          skeleton={
            <Skeleton>
              <LeadVideoBlock />
              {hasRanking && <MostWatchedRow items={[]} isPending />}
              <VideoRowBlocks rowCount={SKELETON_ROW_COUNT} />
            </Skeleton>
          }
        />
      )}
    </>
  );
}
