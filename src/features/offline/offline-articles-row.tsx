import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { useAnnouncement } from '@/components/use-announcement';
import { useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { useArticleCache } from '@/stores/article-cache';
import { clearArticleCache } from '@/stores/storage-cleanup';
import { showToast } from '@/stores/toast';
import { PAGE_MARGIN, spacing } from '@/theme/metrics';

import { DownloadControls } from './download-controls';
import { cancelDownload, dismissOutcome } from './download-state';
import { useCacheSummary } from './use-cache-summary';

/** The Settings row with the cache's count and size. Its sheet downloads and clears. */
export function OfflineArticlesRow() {
  const { t } = useTranslation();
  const { files } = useServices();
  const summary = useCacheSummary();
  const hasArticles = useArticleCache(({ entries }) => entries.length > 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet() {
    setIsConfirming(false);
    setIsSheetOpen(true);
  }

  async function clearArticles() {
    setIsSheetOpen(false);
    cancelDownload();
    dismissOutcome();
    if (await clearArticleCache(files)) showToast(t('offline.clear.done'));
  }

  return (
    <>
      <ListRow title={t('offline.title')} subtitle={summary} onPress={openSheet} />
      <BottomSheet
        title={t(isConfirming ? 'offline.clear.question' : 'offline.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {isConfirming ? (
          <ClearConfirmation onConfirm={clearArticles} onCancel={() => setIsConfirming(false)} />
        ) : (
          <View style={styles.content}>
            <AppText variant="headline" color="accentText">
              {summary}
            </AppText>
            <DownloadControls />
            {hasArticles && (
              <Button
                variant="secondary"
                icon="trash-outline"
                label={t('offline.clear.action')}
                onPress={() => setIsConfirming(true)}
              />
            )}
          </View>
        )}
      </BottomSheet>
    </>
  );
}

function ClearConfirmation({
  onConfirm,
  onCancel,
}: {
  onConfirm: () => void;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  useAnnouncement(t('offline.clear.question'));
  return (
    <View style={styles.content}>
      <AppText color="textSecondary" style={styles.message}>
        {t('offline.clear.message')}
      </AppText>
      <Button label={t('offline.clear.confirm')} onPress={onConfirm} />
      {/* Last, where the button that opened this was, so that a double tap clears nothing. */}
      <Button variant="secondary" label={t('offline.clear.keep')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: PAGE_MARGIN },
  message: { marginBottom: spacing.sm },
});
