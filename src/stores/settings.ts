import * as v from 'valibot';

import { LANGUAGES } from '@/domain/language';
import {
  DEFAULT_SETTINGS,
  IMAGE_MODES,
  NIGHT_MODES,
  READER_FONTS,
  type Settings,
  TEXT_SIZE_PT,
} from '@/domain/settings';

import { createPersistedStore } from './persisted-store';

export const useSettings = createPersistedStore<Settings>({
  name: 'settings',
  version: 1,
  // One invalid field leaves the reader's other choices intact.
  schema: v.object({
    lang: v.fallback(v.picklist(LANGUAGES), DEFAULT_SETTINGS.lang),
    nightMode: v.fallback(v.picklist(NIGHT_MODES), DEFAULT_SETTINGS.nightMode),
    imageMode: v.fallback(v.picklist(IMAGE_MODES), DEFAULT_SETTINGS.imageMode),
    notificationsOn: v.fallback(v.boolean(), DEFAULT_SETTINGS.notificationsOn),
    font: v.fallback(v.picklist(READER_FONTS), DEFAULT_SETTINGS.font),
    textSizePt: v.fallback(
      v.pipe(v.number(), v.minValue(TEXT_SIZE_PT.minimum), v.maxValue(TEXT_SIZE_PT.maximum)),
      DEFAULT_SETTINGS.textSizePt,
    ),
  }),
  initialState: DEFAULT_SETTINGS,
});

export function updateSettings(changes: Partial<Settings>): void {
  void useSettings.saveState(changes);
}
