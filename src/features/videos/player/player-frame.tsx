import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NewsImageView } from '@/components/news-image';
import { useNewsImage } from '@/components/use-news-image';
import { usePageWidth } from '@/components/use-page-width';
import { POSTER_BACKGROUND_COLOR } from '@/theme/media-colors';
import { IMAGE_ASPECT_RATIO } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

export function PlayerFrame({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const minHeight = Math.round(usePageWidth().pageWidth / IMAGE_ASPECT_RATIO);
  return <View style={{ minHeight, backgroundColor: colors.mediaBackground }}>{children}</View>;
}

/** Fills a PlayerFrame. A withheld picture has no placeholder, because Play is drawn there. */
export function Poster({ url }: { url: string | null }) {
  const { pageWidth } = usePageWidth();
  const image = useNewsImage({ url, usage: 'lead', width: pageWidth });
  return image.status === 'shown' ? (
    <NewsImageView image={image} width={pageWidth} style={styles.poster} />
  ) : (
    <View style={styles.poster} />
  );
}

const styles = StyleSheet.create({
  poster: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: POSTER_BACKGROUND_COLOR,
  },
});
