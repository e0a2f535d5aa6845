import type { Language } from '@/domain/language';
import { createTranslator } from '@/locales/use-translation';

const UNITS = [
  { name: 'crore', size: 10_000_000 },
  { name: 'lakh', size: 100_000 },
  { name: 'thousand', size: 1_000 },
] as const;

/** "1.2 lakh views". Rounds down, to one decimal below 10 units and to a whole number above. */
export function formatViewCount(viewCount: number, lang: Language): string {
  const t = createTranslator(lang);
  const unit = UNITS.find(({ size }) => viewCount >= size);
  if (!unit) return t('videos.views.exact', { count: viewCount });
  const amount = Math.floor((viewCount * 10) / unit.size) / 10;
  return t(`videos.views.${unit.name}`, { amount: amount < 10 ? amount : Math.floor(amount) });
}
