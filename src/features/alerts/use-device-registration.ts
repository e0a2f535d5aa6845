import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { Language } from '@/domain/language';
import { type Services, useServices } from '@/services/services';
import { createPersistedStore } from '@/stores/persisted-store';
import { useSettings } from '@/stores/settings';

import type { AlertStatus } from './alert-status';
import { setSubscribedLanguage } from './poll-alerts';

/** The token that the server may hold. It is kept until DELETE /devices has succeeded. */
const useDeviceToken = createPersistedStore({
  name: 'device-token',
  version: 1,
  schema: v.object({ token: v.nullable(v.string()) }),
  initialState: { token: null },
});

/** Registers or unregisters the device at launch, and when `status` or the language changes. */
export function useDeviceRegistration(status: AlertStatus): void {
  const services = useServices();
  const lang = useSettings((settings) => settings.lang);
  const lastChangeRef = useRef(Promise.resolve());

  useEffect(() => {
    if (status === 'checking') return;
    setSubscribedLanguage(status === 'on' ? lang : null);
    // Changes run in order, so that a slow POST cannot undo a later DELETE.
    lastChangeRef.current = lastChangeRef.current
      .then(() => (status === 'on' ? registerDevice(services, lang) : unregisterDevice(services)))
      // The next launch runs this effect again, which is the retry.
      .catch(() => undefined);
  }, [status, lang, services]);
}

async function registerDevice({ api, push }: Services, lang: Language): Promise<void> {
  const token = await push.register();
  if (token !== useDeviceToken.getState().token) await useDeviceToken.saveState({ token });
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  await api.POST('/devices', { body: { token, lang, platform } });
}

async function unregisterDevice({ api, push }: Services): Promise<void> {
  await push.unregister();
  const { token } = useDeviceToken.getState();
  if (token === null) return;
  await api.DELETE('/devices/{token}', { params: { path: { token } } });
  await useDeviceToken.saveState({ token: null });
}
