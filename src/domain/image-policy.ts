import type { ImageMode } from './settings';

export type ConnectionType = 'wifi' | 'cellular' | 'other';
export type ConnectionQuality = { type: ConnectionType; isSlow: boolean };

/** A lead image spans the content width; a thumbnail sits beside a headline. */
export type ImageUsage = 'lead' | 'thumbnail';

export const RENDITION_WIDTHS = [240, 480, 960] as const;
export type RenditionWidth = (typeof RENDITION_WIDTHS)[number];

const SLOW_NETWORK_WIDTHS: Record<ImageUsage, RenditionWidth> = { lead: 480, thumbnail: 240 };

/** Upscaling by this factor is hard to see, and the next rendition costs three times the bytes. */
const MAXIMUM_UPSCALE = 1.25;

export function shouldLoadImages(imageMode: ImageMode, connection: ConnectionQuality): boolean {
  if (imageMode === 'wifi') return connection.type === 'wifi';
  return imageMode === 'always' || !connection.isSlow;
}

type RenditionRequest = { usage: ImageUsage; widthPx: number; isSlow: boolean };

export function chooseRenditionWidth({ usage, widthPx, isSlow }: RenditionRequest): RenditionWidth {
  if (isSlow) return SLOW_NETWORK_WIDTHS[usage];
  return RENDITION_WIDTHS.find((width) => width * MAXIMUM_UPSCALE >= widthPx) ?? 960;
}
