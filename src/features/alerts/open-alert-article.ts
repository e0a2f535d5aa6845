import { router } from 'expo-router';

import type { PushTap } from '@/services/push/push-service';

/** Opens the article over the current screen, so that Back returns there. */
export function openAlertArticle({ articleId }: PushTap): void {
  router.push({ pathname: '/article/[id]', params: { id: articleId } });
}
