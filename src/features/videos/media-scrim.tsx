import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { MEDIA_SCRIM_GRADIENTS } from '@/theme/media-colors';

const EDGE_HEIGHT = 44;

/** Darkens the picture behind its parent, and fades out over EDGE_HEIGHT above it. */
export function MediaScrim() {
  return (
    <View style={styles.scrim}>
      <LinearGradient colors={MEDIA_SCRIM_GRADIENTS.edge} style={styles.edge} />
      <LinearGradient colors={MEDIA_SCRIM_GRADIENTS.body} style={styles.body} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: -EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
  edge: { height: EDGE_HEIGHT },
  body: { flex: 1 },
});
