/** What a video or audio player is doing. `buffering` includes the initial load. */
export type PlayerState = 'idle' | 'buffering' | 'playing' | 'paused' | 'ended' | 'error';
