import { Image, type ImageLoadEventData } from 'expo-image';
import { useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTranslation } from '@/locales/use-translation';
import { startTransferMeter, type TransferMeter } from '@/stores/transfer-meter';
import { IMAGE_ASPECT_RATIO, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';
import type { NewsImageState } from './use-news-image';

const FADE_DURATION_MS = 200;

type NewsImageViewProps = {
  image: NewsImageState;
  width: number;
  aspectRatio?: number;
  /** Without it the image is decorative. */
  alt?: string | null;
  /** `contain` shows the whole of a picture whose aspect ratio is unknown. */
  contentFit?: 'cover' | 'contain';
  /** A card is one focus stop, so it offers the placeholder's action itself: see ImageCard. */
  isInCard?: boolean;
  onLoad?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Every picture from the API: it fades in over a reserved box and follows the data saver. */
export function NewsImageView({
  image,
  width,
  aspectRatio = IMAGE_ASPECT_RATIO,
  alt,
  contentFit = 'cover',
  isInCard = false,
  onLoad,
  style,
}: NewsImageViewProps) {
  const { colors } = useTheme();
  const meterRef = useRef<TransferMeter>(null);
  const uri = image.remoteUrl ?? image.localUri;

  function handleLoad({ cacheType }: ImageLoadEventData) {
    if (image.remoteUrl && cacheType === 'none') meterRef.current?.recordCompletion();
    image.handleLoad();
    onLoad?.();
  }

  return (
    <View
      style={[styles.box, { width, aspectRatio, backgroundColor: colors.surfaceRaised }, style]}
    >
      {uri && (
        <Image
          testID="news-image"
          source={{ uri }}
          recyclingKey={uri}
          placeholder={image.remoteUrl && image.localUri ? { uri: image.localUri } : null}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          accessibilityLabel={alt ?? ''}
          accessible={Boolean(alt)}
          cachePolicy={image.remoteUrl ? 'memory-disk' : 'memory'}
          transition={image.localUri ? 0 : FADE_DURATION_MS}
          onLoadStart={() => {
            meterRef.current = startTransferMeter();
          }}
          onProgress={({ loaded }) => meterRef.current?.recordProgress(loaded)}
          onLoad={handleLoad}
          onError={image.handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && image.status !== 'pending' && <ImagePlaceholder image={image} isInCard={isInCard} />}
    </View>
  );
}

function ImagePlaceholder({ image, isInCard }: { image: NewsImageState; isInCard: boolean }) {
  const { t } = useTranslation();
  const icon = (
    <Icon
      name={image.status === 'failed' ? 'refresh' : 'image-outline'}
      size={22}
      color="textSecondary"
    />
  );
  if (!image.requestImage) return <View style={styles.placeholder}>{icon}</View>;

  return (
    <Touchable
      role={isInCard ? 'none' : 'button'}
      aria-label={t('common.image.load')}
      aria-hidden={isInCard}
      tabIndex={isInCard ? -1 : 0}
      onPress={image.requestImage}
      style={styles.placeholder}
    >
      {icon}
      <AppText variant="caption" color="textSecondary" allowFontScaling={false}>
        {t(image.status === 'failed' ? 'common.image.tapToRetry' : 'common.image.tapToLoad')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
