import { type ReactNode, useRef } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { findReadingRecord, saveReadingRecord } from '@/stores/reading-history';
import { pageColumn } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

type ReadingScrollViewProps = { articleId: string; isLoaded: boolean; children: ReactNode };

/** A shorter article, or one that was read this far, reopens at the top. */
const LONG_ARTICLE_SCREEN_COUNT = 2;
const FINISHED_PROGRESS = 0.97;

const SAVE_DELAY_MS = 300;

/** Scrolls an article under a progress line, and reopens a long one at the reading position. */
export function ReadingScrollView({ articleId, isLoaded, children }: ReadingScrollViewProps) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const isRestoredRef = useRef(false);
  const saveTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  function restorePosition(_width: number, height: number) {
    if (!isLoaded || isRestoredRef.current) return;
    isRestoredRef.current = true;
    const position = findReadingRecord(articleId)?.position;
    if (position) scrollViewRef.current?.scrollTo({ y: position * height, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const scrollRange = contentSize.height - layoutMeasurement.height;
    if (!isLoaded || scrollRange <= 0) return;
    const offset = Math.min(Math.max(contentOffset.y, 0), scrollRange);
    progress.set(offset / scrollRange);

    const isLong = contentSize.height >= LONG_ARTICLE_SCREEN_COUNT * layoutMeasurement.height;
    const position =
      isLong && offset / scrollRange < FINISHED_PROGRESS ? offset / contentSize.height : 0;
    // The timer outlives the page, so leaving right after a scroll still saves it.
    clearTimeout(saveTimerRef.current);
    saveTimerRef.current = setTimeout(() => savePosition(articleId, position), SAVE_DELAY_MS);
  }

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        testID="article-scroll-view"
        contentContainerStyle={pageColumn}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        onContentSizeChange={restorePosition}
      >
        {children}
      </ScrollView>
      <Animated.View style={[styles.progress, { backgroundColor: colors.accent }, progressStyle]} />
    </View>
  );
}

function savePosition(articleId: string, position: number): void {
  if (findReadingRecord(articleId)?.position !== position)
    saveReadingRecord(articleId, { position });
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  progress: { position: 'absolute', top: 0, right: 0, left: 0, height: 3, transformOrigin: 'left' },
});
