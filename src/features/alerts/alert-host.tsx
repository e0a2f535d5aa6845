import { useEffect } from 'react';

import { useServices } from '@/services/services';

import { AlertBanner } from './alert-banner';
import { startPermissionMonitor, useAlertStatus } from './alert-status';
import { openAlertArticle } from './open-alert-article';
import { useDeviceRegistration } from './use-device-registration';

/** Connects PushService to the app. The root layout mounts it once. */
export function AlertHost() {
  const { push } = useServices();
  const status = useAlertStatus();
  useDeviceRegistration(status);
  useEffect(() => startPermissionMonitor(push), [push]);
  useEffect(() => push.onTap(openAlertArticle), [push]);
  return status === 'on' && <AlertBanner />;
}
