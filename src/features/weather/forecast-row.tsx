import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useTranslation } from '@/locales/use-translation';
import { useNow } from '@/stores/clock';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { getDayAppearance } from './condition-appearance';
import {
  formatCondition,
  formatForecastDate,
  formatRange,
  formatTemperature,
} from './format-weather';
import { RangeBar } from './range-bar';
import type { ForecastDay, TemperatureRange } from './types';
import { WeatherIcon } from './weather-icon';

export const FORECAST_ROW_HEIGHT = 62;

/** They grow with the text scale, so with large text the readings wrap to a second line. */
const COLUMN_WIDTHS = { summary: 88, readings: 156, temperature: 28 };

export function ForecastRow({ day, scale }: { day: ForecastDay; scale: TemperatureRange }) {
  const { lang } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const now = useNow();
  const { icon, iconColor } = getDayAppearance(day.conditionCode);
  const dayName = formatForecastDate(day.date, lang, now);
  const condition = formatCondition(day, lang);
  const temperatureStyle = [
    styles.temperature,
    { minWidth: COLUMN_WIDTHS.temperature * fontScale },
  ];

  return (
    <View
      accessible
      role="listitem"
      aria-label={[dayName, condition, formatRange(day, lang)].join(', ')}
      style={[styles.row, { borderTopColor: colors.border }]}
    >
      <View style={[styles.summary, { flexBasis: COLUMN_WIDTHS.summary * fontScale }]}>
        <AppText variant="bodyStrong">{dayName}</AppText>
        <AppText variant="caption" color="textSecondary">
          {condition}
        </AppText>
      </View>
      <View style={[styles.readings, { flexBasis: COLUMN_WIDTHS.readings * fontScale }]}>
        <WeatherIcon name={icon} size={26} color={iconColor} />
        <AppText color="textSecondary" style={temperatureStyle}>
          {formatTemperature(day.lowC)}
        </AppText>
        <RangeBar range={day} scale={scale} />
        <AppText variant="bodyStrong" style={temperatureStyle}>
          {formatTemperature(day.highC)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.xs,
    minHeight: FORECAST_ROW_HEIGHT,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  summary: { flexGrow: 1 },
  readings: {
    flexGrow: 3,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  temperature: { textAlign: 'right' },
});
