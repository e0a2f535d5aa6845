import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { useTranslation } from '@/locales/use-translation';
import { playSelectionHaptic } from '@/services/haptics';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

type SwipeToRemoveProps = {
  /** Resolves to whether the row was removed. If not, the row closes again. */
  onRemove: () => Promise<boolean>;
  children: ReactNode;
};

const INDICATOR_WIDTH = 92;

/** Calls `onRemove` when a left swipe is released with the whole indicator uncovered. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps) {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function handleSwipe() {
    playSelectionHaptic();
    if (!(await onRemove())) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={INDICATOR_WIDTH}
      // A right swipe is left to the system's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      overshootRight={false}
      renderRightActions={() => <RemoveIndicator />}
      onSwipeableWillOpen={handleSwipe}
      childrenContainerStyle={{ backgroundColor: colors.background }}
    >
      {children}
    </Swipeable>
  );
}

/** Hidden from screen readers, which use the card's accessibility action. */
function RemoveIndicator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.indicator, { backgroundColor: colors.alertBackground }]}>
      <Icon name="trash-outline" size={22} color="onAlert" />
      <AppText variant="badge" color="onAlert">
        {t('bookmarks.remove')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: INDICATOR_WIDTH,
    paddingHorizontal: spacing.sm,
  },
});
