import { StyleSheet } from 'react-native';
import type { CustomRendererProps, TBlock } from 'react-native-render-html';

import { usePageWidth } from '@/components/use-page-width';
import { radii, spacing } from '@/theme/metrics';

import { ArticleImage } from '../article-image';

export function BodyImage({ tnode }: CustomRendererProps<TBlock>) {
  const { contentWidth } = usePageWidth();
  const { src, alt, width, height } = tnode.attributes;
  const aspectRatio = Number(width) / Number(height);

  if (!src) return null;
  return (
    <ArticleImage
      url={src}
      width={contentWidth}
      aspectRatio={Number.isFinite(aspectRatio) && aspectRatio > 0 ? aspectRatio : undefined}
      contentFit="contain"
      alt={alt}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  // A list or a quote around the image is narrower than the page.
  image: { width: '100%', marginBottom: spacing.sm, borderRadius: radii.card },
});
