import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock, SkeletonLine } from '@/components/skeleton';
import { IMAGE_ASPECT_RATIO, spacing } from '@/theme/metrics';

export function LiveSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock style={styles.video} />
      <SkeletonLine width="35%" height={20} />
      <SkeletonLine width="80%" />
      <SkeletonBlock style={styles.radio} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  video: { aspectRatio: IMAGE_ASPECT_RATIO },
  radio: { height: 248, marginTop: spacing.md },
});
