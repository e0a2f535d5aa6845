import { StyleSheet, View } from 'react-native';

import { pageColumn, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import type { SelectionProps } from './segmented-control';
import { TabButton } from './tab-button';

export function UnderlinedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.tabs, { borderBottomColor: colors.border }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TabButton
            key={option.value}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <AppText
              variant="label"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              style={styles.label}
            >
              {option.label}
            </AppText>
            {isSelected && (
              <View style={[styles.indicator, { backgroundColor: colors.textPrimary }]} />
            )}
          </TabButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { ...pageColumn, flexDirection: 'row', borderBottomWidth: 1 },
  tab: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, padding: spacing.sm },
  label: { textAlign: 'center' },
  indicator: { position: 'absolute', right: 0, bottom: -1, left: 0, height: 3 },
});
