import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BrandMark } from '@/components/brand-mark';
import { Icon } from '@/components/icon';
import { ImageCard } from '@/components/image-card';
import { NewsImageView } from '@/components/news-image';
import { Skeleton, SkeletonBlock, SkeletonLine } from '@/components/skeleton';
import { useExternalActions } from '@/components/use-external-actions';
import { useNewsImage } from '@/components/use-news-image';
import { usePageWidth } from '@/components/use-page-width';
import { formatTimeAgo } from '@/locales/format-time';
import { createTranslator, useTranslation } from '@/locales/use-translation';
import { useNow } from '@/stores/clock';
import { IMAGE_ASPECT_RATIO, PAGE_MARGIN, pageColumn, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import type { SocialPost } from './queries';

const AVATAR_SIZE = 36;
const SKELETON_POST_COUNT = 3;

export function PostCard({ post }: { post: SocialPost }) {
  const { t, lang } = useTranslation();
  const { colors } = useTheme();
  const { contentWidth } = usePageWidth();
  const { openLink } = useExternalActions();
  const image = useNewsImage({ url: post.imageUrl, usage: 'lead', width: contentWidth });
  const timeAgo = formatTimeAgo(post.postedAt, lang, useNow());
  const accountName = createTranslator(post.account)('common.appName');

  return (
    <ImageCard
      role="link"
      labelParts={[post.text, post.imageUrl && t('social.picture'), timeAgo]}
      image={image}
      onPress={() => openLink(post.url)}
      style={[styles.card, styles.divider, { borderBottomColor: colors.border }]}
    >
      <View style={styles.header}>
        <BrandMark size={AVATAR_SIZE} />
        <View style={styles.byline}>
          <AppText variant="bodyStrong">{accountName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {timeAgo}
          </AppText>
        </View>
        <Icon name="open-outline" size={18} color="textSecondary" />
      </View>
      {post.text !== '' && <AppText>{post.text}</AppText>}
      {post.imageUrl && (
        <NewsImageView image={image} isInCard width={contentWidth} style={styles.image} />
      )}
    </ImageCard>
  );
}

export function PostListSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_POST_COUNT }, (_, index) => (
        <View key={index} style={styles.card}>
          <View style={styles.header}>
            <SkeletonBlock style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }} />
            <View style={{ gap: spacing.sm }}>
              <SkeletonLine width={80} />
              <SkeletonLine width={100} height={10} />
            </View>
          </View>
          <SkeletonLine />
          <SkeletonLine width="70%" />
          <SkeletonBlock style={{ aspectRatio: IMAGE_ASPECT_RATIO }} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: PAGE_MARGIN, paddingVertical: spacing.lg },
  divider: { borderBottomWidth: StyleSheet.hairlineWidth },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  byline: { flex: 1 },
  image: { borderRadius: radii.card },
  skeleton: { ...pageColumn, flex: 1, overflow: 'hidden' },
});
