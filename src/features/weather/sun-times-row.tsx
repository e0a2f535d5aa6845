import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useTranslation } from '@/locales/use-translation';
import { useNow } from '@/stores/clock';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { formatIndiaTime } from './format-weather';
import { getSunTimes } from './sun-times';
import type { CityWeather } from './types';
import { WeatherIcon } from './weather-icon';

const SUN_EVENTS = [
  { name: 'sunrise', icon: 'weather-sunset-up' },
  { name: 'sunset', icon: 'weather-sunset-down' },
] as const;

export function SunTimesRow({ city }: { city: CityWeather }) {
  const { t, lang } = useTranslation();
  const { colors } = useTheme();
  const sunTimes = getSunTimes(city, useNow());
  return (
    <View style={styles.row}>
      {SUN_EVENTS.map(({ name, icon }) => (
        <View key={name} accessible style={[styles.tile, { backgroundColor: colors.surface }]}>
          <WeatherIcon name={icon} size={28} color="accentText" />
          <View>
            <AppText variant="caption" color="textSecondary">
              {t(`weather.${name}`)}
            </AppText>
            <AppText variant="headline">{formatIndiaTime(sunTimes[name], lang)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minWidth: '47%',
    padding: spacing.md,
    borderRadius: radii.card,
  },
});
