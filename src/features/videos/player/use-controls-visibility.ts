import { useEffect, useState } from 'react';

const HIDE_TIMEOUT_MS = 3_000;

type ControlsVisibility = {
  isVisible: boolean;
  setIsDragging: (isDragging: boolean) => void;
  /** Also restarts the timeout. */
  showControls: () => void;
  hideControls: () => void;
  /** Shows the controls without a timeout, which would take the focus from a screen reader. */
  pinControls: () => void;
};

/** Controls are visible unless `isPlaying`, and then for HIDE_TIMEOUT_MS after each use. */
export function useControlsVisibility(isPlaying: boolean): ControlsVisibility {
  const [isHidden, setIsHidden] = useState(false);
  const [isPinned, setIsPinned] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const [showCount, setShowCount] = useState(0);
  if (isHidden && !isPlaying) setIsHidden(false);

  useEffect(() => {
    if (!isPlaying || isPinned || isDragging) return;
    const timer = setTimeout(() => setIsHidden(true), HIDE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, isPinned, isDragging, showCount]);

  return {
    isVisible: isPinned || !isHidden,
    setIsDragging,
    showControls() {
      setIsHidden(false);
      setShowCount((count) => count + 1);
    },
    hideControls: () => setIsHidden(true),
    pinControls: () => setIsPinned(true),
  };
}
