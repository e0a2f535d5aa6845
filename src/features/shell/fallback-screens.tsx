import { useQueryClient } from '@tanstack/react-query';
import { type ErrorBoundaryProps, router } from 'expo-router';

import { ScreenFrame } from '@/components/screen-frame';
import { StatusPanel } from '@/components/status-panel';
import { useTranslation } from '@/locales/use-translation';
import { clearQueries } from '@/queries/persisted-query';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <StatusPanel
        icon="compass-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </ScreenFrame>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function restartApp() {
    // A malformed reply that has been persisted would crash every launch.
    clearQueries(queryClient);
    void retry();
  }

  return (
    <ScreenFrame>
      <StatusPanel
        icon="construct-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress: restartApp }}
      />
    </ScreenFrame>
  );
}
