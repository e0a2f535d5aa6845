import type { ApiClient } from '@/api/client';
import { createTranslator } from '@/locales/use-translation';
import { createPollingPushService } from '@/services/push/polling-push-service';
import type { PushService } from '@/services/push/push-service';
import { useSettings } from '@/stores/settings';

import { pollAlerts } from './poll-alerts';

/** Creates the PushService of the production entry point. */
export function createPushService(api: ApiClient): PushService {
  return createPollingPushService({
    pollAlerts: () => pollAlerts(api),
    getHeading: () => createTranslator(useSettings.getState().lang)('alerts.breakingNews'),
  });
}
