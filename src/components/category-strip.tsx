import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Category } from '@/api/types';
import { useTranslation } from '@/locales/use-translation';
import { useCategories } from '@/queries/use-categories';
import { PAGE_MARGIN, pageColumn, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { SkeletonBlock } from './skeleton';
import { TabButton } from './tab-button';

type CategoryStripProps = {
  section: Category['section'];
  /** The label of the first chip, which stands for every category and has the id null. */
  allLabel: string;
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
};

const CHIP_HEIGHT = 38;
const SKELETON_CHIP_WIDTHS = [72, 84, 100, 76];

/** How much of the previous chip stays in view when the strip scrolls to the selected one. */
const LEADING_SPACE = 72;

export function CategoryStrip({ section, allLabel, categoryId, onChange }: CategoryStripProps) {
  const { t, lang } = useTranslation();
  const { colors } = useTheme();
  const { data: categories = [], isLoading } = useCategories(section, lang);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<string | null, number>());

  function selectCategory(id: string | null) {
    const x = (chipOffsetsRef.current.get(id) ?? 0) - LEADING_SPACE;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x), animated: !isMotionReduced });
    onChange(id);
  }

  return (
    <View style={pageColumn}>
      <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label={t('common.categories')} style={styles.chips}>
          {[{ id: null, name: allLabel }, ...categories].map(({ id, name }) => {
            const isSelected = id === categoryId;
            return (
              <TabButton
                key={id}
                isSelected={isSelected}
                onPress={() => selectCategory(id)}
                onLayout={({ nativeEvent }) => chipOffsetsRef.current.set(id, nativeEvent.layout.x)}
                style={styles.target}
              >
                <View
                  style={[
                    styles.chip,
                    { backgroundColor: isSelected ? colors.primary : colors.surfaceRaised },
                  ]}
                >
                  <AppText variant="label" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                    {name}
                  </AppText>
                </View>
              </TabButton>
            );
          })}
          {isLoading &&
            SKELETON_CHIP_WIDTHS.map((width) => (
              <SkeletonBlock key={width} style={[styles.chip, { width }]} />
            ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: spacing.xs,
  },
  target: { paddingVertical: (TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2 },
  chip: {
    justifyContent: 'center',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
