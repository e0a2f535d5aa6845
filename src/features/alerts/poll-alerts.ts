import * as v from 'valibot';

import { type ApiClient, parseServerTime } from '@/api/client';
import { type Language, LANGUAGES } from '@/domain/language';
import type { AlertPollResult } from '@/services/push/polling-push-service';
import { getServerNow } from '@/stores/clock';
import { createPersistedStore, loadPersistedStores } from '@/stores/persisted-store';

/** Several times the 20 alerts that a reply can hold. */
const MAXIMUM_SHOWN_ALERT_COUNT = 100;

const subscriptionSchema = v.object({
  lang: v.picklist(LANGUAGES),
  phoneStartTime: v.number(),
  /** `phoneStartTime` on the server's clock. The first reply fixes it. */
  serverStartTime: v.nullable(v.number()),
});
type Subscription = v.InferOutput<typeof subscriptionSchema>;

const useAlertFeed = createPersistedStore({
  name: 'alert-feed',
  version: 1,
  schema: v.object({
    subscription: v.nullable(subscriptionSchema),
    shownAlertIds: v.array(v.string()),
  }),
  initialState: { subscription: null, shownAlertIds: [] },
});

/** Makes pollAlerts return the alerts in `lang` from now on, or none if `lang` is null. */
export function setSubscribedLanguage(lang: Language | null): void {
  if (lang === (useAlertFeed.getState().subscription?.lang ?? null)) return;
  void useAlertFeed.saveState({
    subscription: lang && { lang, phoneStartTime: Date.now(), serverStartTime: null },
  });
}

/** Fetches the active alerts. Each one published during the subscription is new exactly once. */
export async function pollAlerts(api: ApiClient): Promise<AlertPollResult> {
  await loadPersistedStores();
  const lang = useAlertFeed.getState().subscription?.lang;
  if (!lang) return { newAlerts: [], activeAlertIds: [] };

  const { data: alerts = [], response } = await api.GET('/alerts', { params: { query: { lang } } });

  // The reader or an overlapping poll may have changed the state during the request.
  const { subscription, shownAlertIds } = useAlertFeed.getState();
  if (subscription?.lang !== lang) return { newAlerts: [], activeAlertIds: [] };

  const serverStartTime = getServerStartTime(subscription, response);
  const newAlerts = alerts
    .filter(({ publishedAt }) => Date.parse(publishedAt) >= serverStartTime)
    .filter(({ id }) => !shownAlertIds.includes(id))
    .reverse();
  if (newAlerts.length > 0 || subscription.serverStartTime === null) {
    const newAlertIds = newAlerts.map(({ id }) => id);
    await useAlertFeed.saveState({
      subscription: { ...subscription, serverStartTime },
      shownAlertIds: [...shownAlertIds, ...newAlertIds].slice(-MAXIMUM_SHOWN_ALERT_COUNT),
    });
  }
  return { newAlerts, activeAlertIds: alerts.map(({ id }) => id) };
}

/** Takes only a duration from the phone's clock, which may be wrong by any amount. */
function getServerStartTime(subscription: Subscription, response: Response): number {
  if (subscription.serverStartTime !== null) return subscription.serverStartTime;
  const serverNow = parseServerTime(response.headers) ?? getServerNow();
  return serverNow - Math.max(0, Date.now() - subscription.phoneStartTime);
}
