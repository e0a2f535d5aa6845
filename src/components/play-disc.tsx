import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './icon';

/** The ringed symbol over a video's picture. Decorative: the control around it has the label. */
export function PlayDisc({ icon = 'play' }: { icon?: IconName }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        icon === 'play' && styles.triangleOffset,
        { backgroundColor: colors.mediaOverlay, borderColor: colors.onMedia },
      ]}
    >
      <Icon name={icon} size={26} color="onMedia" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  triangleOffset: { paddingLeft: 3 },
});
