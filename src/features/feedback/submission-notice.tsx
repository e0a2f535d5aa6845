import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { useAnnouncement } from '@/components/use-announcement';
import { useTranslation } from '@/locales/use-translation';
import { PAGE_MARGIN, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import type { FeedbackDraft } from './drafts';
import { useDraftStatus } from './use-draft-status';

/** The confirmation, or the queued notice, for the message that was just submitted. */
export function SubmissionNotice({ draft }: { draft: FeedbackDraft }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, icon, background, color } = useDraftStatus(draft);
  const message = t(`feedback.status.${status}.notice`);
  useAnnouncement(message);

  return (
    <View role="status" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={22} color={color} />
      <AppText color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: PAGE_MARGIN,
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
});
