import type { VideoListItem } from '@/api/types';
import type { Language } from '@/domain/language';
import { formatSpokenDuration } from '@/locales/format-duration';

/** Returns what a screen reader says for a video: its title, and its duration if that is known. */
export function getVideoLabel({ title, durationSec }: VideoListItem, lang: Language): string {
  return durationSec > 0 ? `${title}, ${formatSpokenDuration(durationSec, lang)}` : title;
}
