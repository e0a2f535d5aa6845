import type { Language } from '@/domain/language';

import { createTranslator } from './use-translation';

const UNITS = ['hours', 'minutes', 'seconds'] as const;

/** "3:12", or "1:03:12" from one hour. */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const [firstPart, ...otherParts] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [firstPart, ...otherParts.map((part) => String(part).padStart(2, '0'))].join(':');
}

/** "3 minutes 12 seconds". A screen reader speaks "3:12" as a time of day. */
export function formatSpokenDuration(durationSec: number, lang: Language): string {
  const t = createTranslator(lang);
  const counts = splitDuration(durationSec);
  const parts = UNITS.filter((unit) => counts[unit] > 0).map((unit) =>
    t(`videos.duration.${unit}`, { count: counts[unit] }),
  );
  return parts.join(' ') || t('videos.duration.seconds', { count: 0 });
}

function splitDuration(durationSec: number): Record<(typeof UNITS)[number], number> {
  return {
    hours: Math.floor(durationSec / 3600),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: Math.floor(durationSec) % 60,
  };
}
