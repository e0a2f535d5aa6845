/**
 * The web builds of expo-video and expo-audio discard the promise of HTMLMediaElement.play(), which
 * rejects when a source fails or is replaced. Both libraries report a failure as an event too.
 */
export function handlePlayRejections(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    const result = play.call(this);
    result.catch(() => undefined);
    return result;
  };
}
