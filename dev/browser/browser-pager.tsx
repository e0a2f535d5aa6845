import { type CSSProperties, useRef } from 'react';

import type { PagerProps } from '@/services/pager';

type Point = { clientX: number; clientY: number };

const SWIPE_DISTANCE = 60;

/** Changes page after a horizontal drag with a mouse or a finger. */
export function BrowserPager({ index, onIndexChange, onOverscroll, children }: PagerProps) {
  const startPointRef = useRef<Point | undefined>(undefined);

  function startDrag(point: Point | undefined) {
    startPointRef.current = point && { clientX: point.clientX, clientY: point.clientY };
  }

  function endDrag(point: Point | undefined) {
    const startPoint = startPointRef.current;
    startPointRef.current = undefined;
    if (!startPoint || !point) return;
    const distanceX = point.clientX - startPoint.clientX;
    const distanceY = point.clientY - startPoint.clientY;
    if (Math.abs(distanceX) < Math.max(SWIPE_DISTANCE, Math.abs(distanceY))) return;

    getSelection()?.removeAllRanges();
    const nextIndex = index - Math.sign(distanceX);
    if (nextIndex < 0) onOverscroll('start');
    else if (nextIndex >= children.length) onOverscroll('end');
    else onIndexChange(nextIndex);
  }

  return (
    <div
      data-testid="pager"
      style={styles.viewport}
      onMouseDown={startDrag}
      onMouseUp={endDrag}
      onTouchStart={(event) => startDrag(event.changedTouches[0])}
      onTouchEnd={(event) => endDrag(event.changedTouches[0])}
      onDragStart={(event) => event.preventDefault()}
    >
      {children.map((page, pageIndex) => (
        <div
          key={page.key}
          inert={pageIndex !== index}
          style={{ ...styles.page, translate: `${(pageIndex - index) * 100}%` }}
        >
          {page}
        </div>
      ))}
    </div>
  );
}

const styles = {
  viewport: { position: 'relative', flex: 1, overflow: 'clip' },
  page: {
    position: 'absolute',
    inset: 0,
    display: 'flex',
    flexDirection: 'column',
    transition: 'translate 250ms',
  },
} satisfies Record<string, CSSProperties>;
