import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

export type Option<Value> = {
  value: Value;
  label: string;
  /** Drawn in place of `label`, which screen readers still announce. */
  shortLabel?: string;
};

export type SelectionProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

type SegmentedControlProps<Value> = SelectionProps<Value> & {
  label: string;
  /** Sizes the control to its labels, for a top bar. */
  isCompact?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  // With three options or large text, equal widths would wrap the longest label on 320 dp.
  const hasEqualWidths = options.length === 2 && !isLargeText;
  const targetStyle = [styles.target, hasEqualWidths && styles.equalWidthTarget];
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View
        style={[
          styles.track,
          isCompact && styles.compactTrack,
          { backgroundColor: colors.surfaceRaised },
        ]}
      />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hasHaptic
            onPress={() => onChange(option.value)}
            style={isCompact ? styles.compactTarget : targetStyle}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText
                variant={isCompact ? 'captionStrong' : 'bodyStrong'}
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={isCompact ? BAR_FONT_SCALE_LIMIT : undefined}
                style={styles.label}
              >
                {option.shortLabel ?? option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;
const COMPACT_INSET = 6;

/** A pill around one line. A larger radius would clip the corners of a label that has wrapped. */
const CORNER_RADIUS = TOUCH_TARGET_SIZE / 2;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: TRACK_PADDING },
  track: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: CORNER_RADIUS,
  },
  compactTrack: { top: COMPACT_INSET, bottom: COMPACT_INSET },
  target: { flexGrow: 1, flexShrink: 1, minWidth: '28%', paddingVertical: TRACK_PADDING },
  equalWidthTarget: { flexBasis: 0 },
  compactTarget: { minWidth: TOUCH_TARGET_SIZE, paddingVertical: COMPACT_INSET + TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  label: { textAlign: 'center' },
});
