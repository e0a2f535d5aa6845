import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CustomRendererProps, TBlock } from 'react-native-render-html';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { useExternalActions } from '@/components/use-external-actions';
import { useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/stores/connection';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { PageVisibilityContext } from '../page-visibility';

/** Nothing loads from the third party until the reader taps the card. */
export function BodyEmbed({ tnode }: CustomRendererProps<TBlock>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { EmbedView } = useServices();
  const { openLink } = useExternalActions();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'idle' | 'open' | 'failed'>('idle');
  const { src, title } = tnode.attributes;

  // An embedded video must not go on playing on a page that the reader has left.
  const isVisible = use(PageVisibilityContext) === 'visible';
  if (status === 'open' && !isVisible) setStatus('idle');

  if (!src) return null;
  const host = new URL(src).hostname.replace(/^www\./, '');
  const heading = title || t('article.embed.title', { host });

  if (status === 'open') {
    return (
      <View style={styles.embed}>
        <View style={[styles.frame, { backgroundColor: colors.surface }]}>
          <EmbedView url={src} title={heading} onError={() => setStatus('failed')} />
        </View>
        <Button
          variant="plain"
          icon="open-outline"
          label={t('article.embed.open')}
          onPress={() => openLink(src)}
        />
      </View>
    );
  }

  const onlineHint = t(status === 'failed' ? 'article.embed.failed' : 'article.embed.action', {
    host,
  });
  return (
    <Touchable
      onPress={() => setStatus('open')}
      style={[
        styles.embed,
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Icon name="globe-outline" size={28} color="accentText" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{heading}</AppText>
        <AppText variant="caption" color="textSecondary">
          {isOnline ? onlineHint : t('article.embed.offline')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  embed: { marginBottom: spacing.lg },
  frame: { aspectRatio: 4 / 3, borderRadius: radii.card, overflow: 'hidden' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2 },
});
