import { useEffect, useState } from 'react';

import { useDismissTimer } from '@/components/use-dismiss-timer';
import type { PushNotification } from '@/services/push/push-service';
import { useServices } from '@/services/services';
import { useWithdrawals } from '@/stores/withdrawals';

const DISPLAY_DURATION_MS = 20_000;

type AlertQueue = { alert: PushNotification | undefined; dismissAlert: () => void };

/** Returns the foreground alerts one at a time, each for DISPLAY_DURATION_MS or until dismissed. */
export function useAlertQueue(): AlertQueue {
  const { push } = useServices();
  const withdrawnIds = useWithdrawals((state) => state.article);
  const [alerts, setAlerts] = useState<PushNotification[]>([]);
  const alert = alerts.find(({ articleId }) => !withdrawnIds.includes(articleId));
  const dismissAlert = () => setAlerts((queued) => queued.filter((other) => other !== alert));

  useEffect(
    () => push.onNotification((newAlert) => setAlerts((queued) => [...queued, newAlert])),
    [push],
  );

  useDismissTimer(alert, DISPLAY_DURATION_MS, dismissAlert);

  return { alert, dismissAlert };
}
