import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { useTranslation } from '@/locales/use-translation';
import { useNow } from '@/stores/clock';
import { spacing } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';

import { getCurrentAppearance } from './condition-appearance';
import { findTodayRange } from './forecast-rules';
import {
  describeCondition,
  formatRange,
  formatReportAge,
  formatTemperature,
} from './format-weather';
import { GradientCard } from './gradient-card';
import type { CityWeather } from './types';
import { WeatherIcon } from './weather-icon';

export const CURRENT_CONDITIONS_HEIGHT = 280;

export function CurrentConditions({ city }: { city: CityWeather }) {
  const { lang } = useTranslation();
  const now = useNow();
  const { icon, iconColor = 'onMedia', gradient } = getCurrentAppearance(city);
  const range = findTodayRange(city, now);

  return (
    <GradientCard accessible gradient={gradient} style={styles.card}>
      <WeatherIcon name={icon} size={76} color={iconColor} />
      <AppText
        variant="display"
        color="onMedia"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={styles.temperature}
      >
        {formatTemperature(city.tempC)}
      </AppText>
      <AppText variant="leadHeadline" color="onMedia" style={styles.text}>
        {describeCondition(city, lang)}
      </AppText>
      {range && (
        <AppText color="onMedia" style={styles.text}>
          {formatRange(range, lang)}
        </AppText>
      )}
      <AppText variant="caption" color="onMedia" style={[styles.text, styles.age]}>
        {formatReportAge(city, lang, now)}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: CURRENT_CONDITIONS_HEIGHT,
    padding: spacing.lg,
  },
  // Offsets the degree sign, so that the digits are centred.
  temperature: { paddingLeft: spacing.xl },
  text: { textAlign: 'center' },
  age: { marginTop: spacing.md },
});
