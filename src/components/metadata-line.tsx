import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './app-text';

/** "SCIENCE · 12 minutes ago" */
export function MetadataLine({ categoryName, detail }: { categoryName: string; detail: string }) {
  return (
    <View style={styles.line}>
      <AppText variant="tag" color="accentText">
        {categoryName}
      </AppText>
      <AppText aria-hidden variant="caption" color="textSecondary">
        ·
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
