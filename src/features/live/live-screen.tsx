import { ScrollView, StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/offline-banner';
import { OfflinePanel } from '@/components/offline-panel';
import { ScreenFrame } from '@/components/screen-frame';
import { StatusPanel } from '@/components/status-panel';
import { TabTopBar } from '@/components/top-bars';
import { isLiveStreamActive } from '@/domain/live-stream';
import { useTranslation } from '@/locales/use-translation';
import { hasLastRequestFailed } from '@/queries/query-status';
import { useRefresh } from '@/queries/use-refresh';
import { useIsOnline } from '@/stores/connection';
import { PAGE_MARGIN, pageColumn, spacing } from '@/theme/metrics';

import { useRadioSession, useVideoSession } from './live-controller';
import { LiveSkeleton } from './live-skeleton';
import { useLiveStreams } from './queries';
import { RadioCard } from './radio-card';
import { VideoCard } from './video-card';

export function LiveScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame isTab>
      <TabTopBar title={t('common.tabs.live')} />
      <LiveContent />
    </ScreenFrame>
  );
}

function LiveContent() {
  const { t, lang } = useTranslation();
  const query = useLiveStreams(lang);
  const streams = query.data;
  const { refreshScreen, isRefreshing } = useRefresh();
  const isOnline = useIsOnline();
  const isVideoActive = useVideoSession(({ state }) => isLiveStreamActive(state.status));
  const isRadioActive = useRadioSession(({ state }) => isLiveStreamActive(state.status));

  // An active stream keeps its card offline: it resumes on reconnect and needs its pause button.
  if (!isOnline && !isVideoActive && !isRadioActive) {
    return <OfflinePanel message={t('live.offlineMessage')} />;
  }
  if (streams ? streams.length === 0 : hasLastRequestFailed(query)) {
    const reason = streams ? 'notConfigured' : 'loadFailed';
    return (
      <StatusPanel
        icon="radio-outline"
        title={t(`live.${reason}.title`)}
        message={t(`live.${reason}.message`)}
        action={{ label: t('common.retry'), onPress: refreshScreen, isBusy: isRefreshing }}
      />
    );
  }

  const videoStream = streams?.find(({ kind }) => kind === 'video');
  const radioStream = streams?.find(({ kind }) => kind === 'audio');
  return (
    <>
      {!isOnline && <OfflineBanner />}
      <ScrollView contentContainerStyle={styles.content}>
        {!streams && <LiveSkeleton />}
        {videoStream && <VideoCard stream={videoStream} radioStream={radioStream} />}
        {radioStream && <RadioCard stream={radioStream} />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...pageColumn, gap: spacing.md, padding: PAGE_MARGIN, paddingTop: spacing.xs },
});
