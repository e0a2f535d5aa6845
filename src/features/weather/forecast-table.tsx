import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ListEndNote } from '@/components/list-footer';
import { useTranslation } from '@/locales/use-translation';
import { useNow } from '@/stores/clock';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { ForecastRow } from './forecast-row';
import { getOverallRange, getRemainingDays } from './forecast-rules';
import type { CityWeather } from './types';

export function ForecastTable({ city }: { city: CityWeather }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const days = getRemainingDays(city, useNow());
  const cardStyle = [styles.card, { backgroundColor: colors.surface }];

  if (days.length === 0) {
    return (
      <View style={cardStyle}>
        <ListEndNote icon="time-outline" message={t('weather.forecastExpired')} />
      </View>
    );
  }

  const scale = getOverallRange(days);
  return (
    <View style={cardStyle}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.heading}>
        {t('weather.forecastHeading', { count: days.length })}
      </AppText>
      <View role="list">
        {days.map((day) => (
          <ForecastRow key={day.date} day={day} scale={scale} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, borderRadius: radii.card },
  heading: { paddingVertical: spacing.md },
});
