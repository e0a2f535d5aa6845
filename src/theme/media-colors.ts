/** The backdrop of text over a picture. `body` gives white text a contrast above 4.5 on white. */
export const MEDIA_SCRIM_GRADIENTS = {
  edge: ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.22)', 'rgba(0, 0, 0, 0.56)'],
  body: ['rgba(0, 0, 0, 0.56)', 'rgba(0, 0, 0, 0.76)', 'rgba(0, 0, 0, 0.82)'],
} as const;

export const SEEK_TRACK_COLOR = 'rgba(255, 255, 255, 0.45)';

/** Lighter than the dark theme's page, so that a player without a picture keeps its outline. */
export const POSTER_BACKGROUND_COLOR = '#2A2A2E';
