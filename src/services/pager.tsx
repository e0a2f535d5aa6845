import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import PagerView, { type PageScrollStateChangedNativeEvent } from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

export type PagerEdge = 'start' | 'end';

export type PagerProps = {
  index: number;
  onIndexChange: (index: number) => void;
  /** Called when the reader swipes past the first or the last page. */
  onOverscroll: (edge: PagerEdge) => void;
  /** One keyed View per page. */
  children: ReactElement[];
};

export function DevicePager({ index, onIndexChange, onOverscroll, children }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(index);
  const nativeIndexRef = useRef(index);
  const isDragBlockedRef = useRef(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (nativeIndexRef.current === index) return;
    if (isMotionReduced) pagerRef.current?.setPageWithoutAnimation(index);
    else pagerRef.current?.setPage(index);
  }, [index, isMotionReduced]);

  // pager-view has no overscroll event: a drag past an end is one that never moves the pages.
  function handleScrollStateChange({ nativeEvent }: PageScrollStateChangedNativeEvent) {
    if (nativeEvent.pageScrollState === 'dragging') {
      isDragBlockedRef.current = true;
    } else if (nativeEvent.pageScrollState === 'idle' && isDragBlockedRef.current) {
      isDragBlockedRef.current = false;
      if (index === children.length - 1) onOverscroll('end');
      else if (index === 0) onOverscroll('start');
    }
  }

  return (
    <PagerView
      ref={pagerRef}
      testID="pager"
      style={styles.pager}
      initialPage={initialIndex}
      overScrollMode="never"
      onPageScrollStateChanged={handleScrollStateChange}
      onPageScroll={({ nativeEvent }) => {
        if (nativeEvent.offset !== 0) isDragBlockedRef.current = false;
      }}
      onPageSelected={({ nativeEvent }) => {
        nativeIndexRef.current = nativeEvent.position;
        onIndexChange(nativeEvent.position);
      }}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
