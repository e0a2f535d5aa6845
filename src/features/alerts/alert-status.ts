import { AppState } from 'react-native';
import { create } from 'zustand';

import type { PushPermission, PushService } from '@/services/push/push-service';
import { updateSettings, useSettings } from '@/stores/settings';

/** `blocked`: the reader has switched alerts on, but the system does not allow notifications. */
export type AlertStatus = 'off' | 'checking' | 'on' | 'blocked';

const usePermission = create<{ permission: PushPermission | null }>(() => ({ permission: null }));

export function useAlertStatus(): AlertStatus {
  const notificationsOn = useSettings((settings) => settings.notificationsOn);
  const permission = usePermission((state) => state.permission);
  if (!notificationsOn) return 'off';
  if (permission === null) return 'checking';
  return permission === 'granted' ? 'on' : 'blocked';
}

/** The choice is kept after a denial, so allowing notifications in the system settings is enough. */
export async function enableAlerts(push: PushService): Promise<PushPermission> {
  const permission = await storePermission(push.requestPermission());
  updateSettings({ notificationsOn: true });
  return permission;
}

/** Reads the permission now and on each return to the foreground. Returns the stop function. */
export function startPermissionMonitor(push: PushService): () => void {
  void storePermission(push.getPermission());
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void storePermission(push.getPermission());
  });
  return () => subscription.remove();
}

async function storePermission(request: Promise<PushPermission>): Promise<PushPermission> {
  const permission = await request.catch((): PushPermission => 'denied');
  usePermission.setState({ permission });
  return permission;
}
