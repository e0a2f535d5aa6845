import type { AccessibilityProps } from 'react-native';

import { useTranslation } from '@/locales/use-translation';
import { useRefresh } from '@/queries/use-refresh';

/** Returns the props that give a control the screen reader's equivalent of pull to refresh. */
export function useRefreshAction(): AccessibilityProps {
  const { t } = useTranslation();
  const { refreshScreen } = useRefresh();
  return {
    accessibilityActions: [{ name: 'refresh', label: t('common.list.refresh') }],
    onAccessibilityAction: refreshScreen,
  };
}
