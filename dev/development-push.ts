import type { ApiClient } from '@/api/client';
import { pollAlerts } from '@/features/alerts/poll-alerts';
import { startForegroundPolling } from '@/services/push/foreground-polling';

import { FakePushService } from './FakePushService';

/** Creates a FakePushService that emits the alerts published to the development server. */
export function createDevelopmentPush(api: ApiClient): FakePushService {
  const push = new FakePushService();
  startForegroundPolling(async () => {
    const { newAlerts } = await pollAlerts(api);
    newAlerts.forEach((alert) => push.emitAlert(alert));
  });
  return push;
}
