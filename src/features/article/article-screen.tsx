import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { ScreenFrame } from '@/components/screen-frame';
import { useTranslation } from '@/locales/use-translation';
import type { PagerEdge } from '@/services/pager';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/toast';

import { ArticleFooter } from './article-footer';
import { ArticlePage } from './article-page';
import { ArticleToolbar } from './article-toolbar';
import { NarrationControls } from './narration-controls';
import { createNarrator } from './narrator';
import { useArticle } from './use-article';
import { useArticleVisit } from './use-article-visit';
import { useSwipeOrder } from './use-swipe-order';

const BOUNCE = { distance: 28, durationMs: 110 };

export function ArticleScreen({
  articleId,
  isFromList,
}: {
  articleId: string;
  isFromList: boolean;
}) {
  const { t } = useTranslation();
  const { accessibility, Pager, playback } = useServices();
  const { pages, index, setIndex, hasMore, hasLoadFailed, loadMore } = useSwipeOrder(
    articleId,
    isFromList,
  );
  const visibleId = pages[index]?.articleId ?? articleId;
  const { item: article, isWithdrawn, isFetching } = useArticle(visibleId);
  useArticleVisit(isWithdrawn ? undefined : article);

  // The neighbours mount in a second render, so they never delay the visible page.
  const settledIndex = useDeferredValue<number | null>(index, null);

  const [narrator] = useState(() => createNarrator(playback.speech));
  const isFocused = useIsFocused();
  useEffect(() => narrator.stopSpeech, [isFocused, narrator, article?.id]);

  const bounceOffset = useSharedValue(0);
  const bounceStyle = useAnimatedStyle(() => ({ transform: [{ translateX: bounceOffset.get() }] }));

  function handleOverscroll(edge: PagerEdge) {
    const distance = edge === 'start' ? BOUNCE.distance : -BOUNCE.distance;
    bounceOffset.set(
      withSequence(withTiming(distance, { duration: BOUNCE.durationMs }), withSpring(0)),
    );
    if (edge === 'start' || !hasMore) return showToast(t('article.noMore'));
    showToast(t(hasLoadFailed ? 'common.list.article.olderFailed' : 'common.loading'));
    loadMore();
  }

  // The screen reader's focus stays on the pressed button, so the new headline is announced.
  function openPage(pageIndex: number) {
    setIndex(pageIndex);
    const title = pages[pageIndex]?.listItem?.title;
    if (title) accessibility.announceMessage(title);
  }

  return (
    <ScreenFrame>
      <ArticleToolbar
        article={article}
        hasImage={Boolean((article ?? pages[index]?.listItem)?.imageUrl)}
      />
      <Animated.View style={[styles.fill, bounceStyle]}>
        <Pager index={index} onIndexChange={setIndex} onOverscroll={handleOverscroll}>
          {pages.map((page, pageIndex) => {
            const isVisible = pageIndex === index;
            const isNeighbor = settledIndex !== null && Math.abs(pageIndex - settledIndex) <= 1;
            return (
              <View
                key={page.articleId}
                aria-hidden={!isVisible}
                collapsable={false}
                style={styles.fill}
              >
                {(isVisible || isNeighbor) && (
                  <ArticlePage
                    {...page}
                    isVisible={isVisible}
                    // The prefetch waits for the visible article: on 2G they would share the link.
                    shouldFetch={isVisible || (pageIndex === index + 1 && !isFetching)}
                    onListen={narrator.speakArticle}
                  />
                )}
              </View>
            );
          })}
        </Pager>
      </Animated.View>
      {article && <NarrationControls narrator={narrator} article={article} />}
      {(pages.length > 1 || hasMore) && (
        <ArticleFooter
          nextTitle={pages[index + 1]?.listItem?.title}
          hasMore={hasMore}
          onPrevious={() => (index > 0 ? openPage(index - 1) : handleOverscroll('start'))}
          onNext={() => (index < pages.length - 1 ? openPage(index + 1) : handleOverscroll('end'))}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
