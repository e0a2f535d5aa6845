import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { useAnnouncement } from '@/components/use-announcement';
import { usePageWidth } from '@/components/use-page-width';
import { type Translate, useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { useShouldLoadImages } from '@/stores/connection';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { DOWNLOAD_ARTICLE_COUNT, type DownloadProgress } from './download-articles';
import {
  cancelDownload,
  dismissOutcome,
  type DownloadState,
  startDownload,
  useDownload,
} from './download-state';

const FAILURE_STATUSES: DownloadState['status'][] = ['offline', 'diskFull', 'unavailable'];

/** The description, progress or outcome of the download, over the button that starts or cancels it. */
export function DownloadControls() {
  const { t, lang } = useTranslation();
  const services = useServices();
  const { pageWidth } = usePageWidth();
  const includesImages = useShouldLoadImages();
  const download = useDownload();
  const outcome = describeOutcome(download, t);
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? outcome : undefined);

  // An outcome that the reader has seen is stale on the next visit, or in the other language.
  useEffect(() => (isFocused ? dismissOutcome : undefined), [isFocused, lang]);

  if (download.status === 'running') {
    return (
      <View style={styles.container}>
        <ProgressBar {...download} />
        <Button variant="secondary" label={t('common.cancel')} onPress={cancelDownload} />
      </View>
    );
  }

  const hasFailed = FAILURE_STATUSES.includes(download.status);
  const description = t(includesImages ? 'offline.withImages' : 'offline.withoutImages', {
    articleCount: DOWNLOAD_ARTICLE_COUNT,
  });
  const imageWidthPx = PixelRatio.getPixelSizeForLayoutSize(pageWidth);
  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <AppText color={hasFailed ? 'errorText' : 'textSecondary'}>
          {outcome ?? description}
        </AppText>
      </View>
      <Button
        icon={hasFailed ? 'refresh' : 'arrow-down'}
        label={t(hasFailed ? 'common.retry' : 'offline.download')}
        onPress={() => void startDownload(services, { lang, imageWidthPx, isRetry: hasFailed })}
      />
    </View>
  );
}

function ProgressBar({ savedCount, skippedCount, totalCount }: DownloadProgress) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isListLoaded = totalCount > 0;
  const percent = isListLoaded ? Math.round((100 * (savedCount + skippedCount)) / totalCount) : 0;
  const label = isListLoaded
    ? t('offline.progress', { savedCount, totalCount })
    : t('offline.starting');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.status}
    >
      <AppText variant="bodyStrong">{label}</AppText>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

function describeOutcome(
  { status, savedCount, skippedCount, totalCount }: DownloadState,
  t: Translate,
): string | undefined {
  if (status === 'idle' || status === 'running') return undefined;
  if (status === 'completed' && skippedCount === 0)
    return t('offline.ready', { count: savedCount });

  const reason =
    status === 'completed'
      ? t('offline.skipped', { count: skippedCount })
      : t(`offline.stopped.${status}`);
  const result =
    savedCount > 0 ? t('offline.savedSome', { savedCount, totalCount }) : t('offline.savedNone');
  return `${reason} ${result}`;
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  // Two lines of text, so that the button stays where it is when the download starts.
  status: { justifyContent: 'center', gap: spacing.sm, minHeight: 46 },
  track: { height: spacing.sm, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
