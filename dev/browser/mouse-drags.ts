/** A pointer that moves further than this between press and release is a swipe, not a tap. */
const TAP_TOLERANCE_PX = 10;

/** Makes a mouse drag act as a finger's swipe: it neither lifts an image nor ends in a click. */
export function handleMouseDrags(): void {
  let startX = 0;
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  document.addEventListener('dragstart', (event) => event.preventDefault());
  document.addEventListener(
    'click',
    (event) => {
      // `detail` is 0 for a click from the keyboard, which has no position.
      const isSwipe = event.detail > 0 && Math.abs(event.clientX - startX) > TAP_TOLERANCE_PX;
      if (isSwipe) event.stopPropagation();
    },
    { capture: true },
  );
}
