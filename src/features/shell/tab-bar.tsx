import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { TabButton } from '@/components/tab-button';
import { useRefreshAction } from '@/components/use-refresh-action';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import { pageColumn, TAB_BAR_HEIGHT } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

type Tab = { routeName: string; labelKey: TranslationKey; icon: IconName; selectedIcon: IconName };

const TABS: Tab[] = [
  {
    routeName: 'index',
    labelKey: 'common.tabs.read',
    icon: 'newspaper-outline',
    selectedIcon: 'newspaper',
  },
  {
    routeName: 'play',
    labelKey: 'common.tabs.play',
    icon: 'play-circle-outline',
    selectedIcon: 'play-circle',
  },
  { routeName: 'live', labelKey: 'common.tabs.live', icon: 'radio-outline', selectedIcon: 'radio' },
  {
    routeName: 'weather',
    labelKey: 'common.tabs.weather',
    icon: 'partly-sunny-outline',
    selectedIcon: 'partly-sunny',
  },
  { routeName: 'more', labelKey: 'common.tabs.more', icon: 'menu-outline', selectedIcon: 'menu' },
];

/** The tabs with pull to refresh, which a screen reader offers as an action of the selected tab. */
const REFRESHABLE_ROUTE_NAMES = ['index', 'play', 'weather'];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshAction = useRefreshAction();

  function selectTab(routeName: string) {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // A list scrolls to its top when its own tab is pressed again.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderTopColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon, selectedIcon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const isRefreshable = isSelected && REFRESHABLE_ROUTE_NAMES.includes(routeName);
          const color = isSelected ? 'textPrimary' : 'textSecondary';
          return (
            <TabButton
              key={routeName}
              isSelected={isSelected}
              {...(isRefreshable && refreshAction)}
              onPress={() => selectTab(routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
              <AppText
                variant="tab"
                color={color}
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                style={isSelected && styles.selectedLabel}
              >
                {t(labelKey)}
              </AppText>
            </TabButton>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { ...pageColumn, flexDirection: 'row', minHeight: TAB_BAR_HEIGHT },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  selectedLabel: { fontWeight: '700' },
});
