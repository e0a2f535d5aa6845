import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { useIsLargeText } from '@/components/use-is-large-text';
import { formatDate } from '@/locales/format-time';
import { useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { useNow } from '@/stores/clock';
import { PAGE_MARGIN, radii, spacing } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

import type { FeedbackDraft } from './drafts';
import { retryDraft } from './feedback-queue';
import { useDraftStatus } from './use-draft-status';

const ICON_SIZE = 22;

export function DraftRow({ draft }: { draft: FeedbackDraft }) {
  const { t, lang } = useTranslation();
  const { colors } = useTheme();
  const { api } = useServices();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const { status, icon, background, color } = useDraftStatus(draft);

  return (
    <View style={[styles.row, { borderBottomColor: colors.border }]}>
      <View accessible style={isLargeText ? styles.stackedSummary : styles.summary}>
        <Icon name={icon} size={ICON_SIZE} />
        <View style={!isLargeText && styles.text}>
          <AppText numberOfLines={2}>{draft.message}</AppText>
          <AppText variant="caption" color="textSecondary">
            {status === 'sent' || status === 'sending'
              ? formatDate(draft.createdAt, lang, now)
              : t(`feedback.status.${status}.hint`)}
          </AppText>
        </View>
        <View style={[styles.badge, { backgroundColor: colors[background] }]}>
          <AppText variant="tag" color={color} maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
            {t(`feedback.status.${status}.badge`)}
          </AppText>
        </View>
      </View>
      {status === 'failed' && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retryDraft(api, draft.id)}
          style={!isLargeText && styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedSummary: { alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.pill },
  retry: { alignSelf: 'flex-start', marginLeft: ICON_SIZE + spacing.md },
});
