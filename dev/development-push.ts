import type { ApiClient } from '@/api/client';
import { pollAlerts } from '@/features/alerts/poll-alerts';
import { startForegroundPolling } from '@/services/push/foreground-polling';

import { FakePushService } from './FakePushService';

/** While registered, emits the alerts that are published to the development server. */
export class DevelopmentPushService extends FakePushService {
  private stopPolling: (() => void) | null = null;

  constructor(private readonly api: ApiClient) {
    super();
  }

  override register(): Promise<string> {
    this.stopPolling ??= startForegroundPolling(async () => {
      const { newAlerts } = await pollAlerts(this.api);
      newAlerts.forEach((alert) => this.emitAlert(alert));
    });
    return super.register();
  }

  override unregister(): Promise<void> {
    this.stopPolling?.();
    this.stopPolling = null;
    return super.unregister();
  }
}
