import { createContext, useState } from 'react';

/** `unvisited`: a neighbouring page that the reader has not swiped to. It loads no picture. */
export type PageVisibility = 'unvisited' | 'visible' | 'visited';

export const PageVisibilityContext = createContext<PageVisibility>('visible');

export function usePageVisibility(isVisible: boolean): PageVisibility {
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);
  if (isVisible) return 'visible';
  return hasBeenVisible ? 'visited' : 'unvisited';
}
