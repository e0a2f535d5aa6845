import { useRef, useState } from 'react';

export type ScrollState = {
  isScrolled: boolean;
  /** The first visible index, or null at the top. The list returns there after a time offline. */
  getScrolledIndex: () => number | null;
  setScrolledIndex: (index: number | null) => void;
};

/** How far the list identified by `listKey` is scrolled. Another `listKey` starts at the top. */
export function useScrollState(listKey: string): ScrollState {
  const [scrolledListKey, setScrolledListKey] = useState<string | null>(null);
  const indexRef = useRef<number | null>(null);
  const isScrolled = scrolledListKey === listKey;
  if (scrolledListKey !== null && !isScrolled) setScrolledListKey(null);

  return {
    isScrolled,
    getScrolledIndex: () => (isScrolled ? indexRef.current : null),
    setScrolledIndex(index) {
      indexRef.current = index;
      setScrolledListKey(index === null ? null : listKey);
    },
  };
}
