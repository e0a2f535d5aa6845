import { useEffect } from 'react';

import { createTranslator } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { useSettings } from '@/stores/settings';

import { radioController } from './live-controller';

/** Connects the radio service to its controller. The root layout calls it once. */
export function useRadioPlayer(): void {
  const { api, playback } = useServices();
  const { radio } = playback;

  useEffect(
    () =>
      radioController.attachPlayer({
        load(url, title) {
          const t = createTranslator(useSettings.getState().lang);
          radio.load(api.resolveUrl(url), { title, artist: t('live.badge') });
        },
        unload: radio.unload,
      }),
    [api, radio],
  );

  useEffect(
    () =>
      radio.subscribe((playerState) =>
        radioController.dispatchEvent({ type: 'playerState', playerState }),
      ),
    [radio],
  );
}
