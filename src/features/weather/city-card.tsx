import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/locales/use-translation';
import { playSelectionHaptic } from '@/services/haptics';
import { useNow } from '@/stores/clock';
import { spacing } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';

import { getCurrentAppearance } from './condition-appearance';
import { findTodayRange, isOutdated } from './forecast-rules';
import {
  formatCondition,
  formatRange,
  formatReportAge,
  formatTemperature,
  getCityName,
} from './format-weather';
import { GradientCard } from './gradient-card';
import { useCityPin } from './pinned-cities';
import type { CityWeather } from './types';
import { WeatherIcon } from './weather-icon';

export const CITY_CARD_HEIGHT = 92;

/** Fits the longest city name. With large text the readings wrap to a second line. */
const SUMMARY_WIDTH = 112;

export function CityCard({ city }: { city: CityWeather }) {
  const { t, lang } = useTranslation();
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const { isPinned, actionLabel, togglePin } = useCityPin(city);
  const { icon, iconColor = 'onMedia', gradient } = getCurrentAppearance(city);
  const name = getCityName(city, lang);
  const condition = formatCondition(city, lang);
  const temperature = formatTemperature(city.tempC);
  const range = findTodayRange(city, now);
  const age = isOutdated(city, now) && formatReportAge(city, lang, now);
  const labelParts = [
    name,
    temperature,
    condition,
    range && formatRange(range, lang),
    age,
    isPinned && t('weather.pin.state'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'togglePin', label: actionLabel }]}
      onAccessibilityAction={togglePin}
      onPress={() =>
        router.navigate({ pathname: '/weather/[cityId]', params: { cityId: city.cityId } })
      }
      onLongPress={() => {
        playSelectionHaptic();
        togglePin();
      }}
    >
      <GradientCard gradient={gradient} style={styles.card}>
        <View style={styles.row}>
          <View style={[styles.summary, { flexBasis: SUMMARY_WIDTH * fontScale }]}>
            <View style={styles.iconLine}>
              <AppText variant="leadHeadline" color="onMedia" style={styles.iconLineText}>
                {name}
              </AppText>
              {isPinned && <WeatherIcon name="pin" size={16} color="onMedia" />}
            </View>
            <AppText color="onMedia" numberOfLines={2}>
              {condition}
            </AppText>
          </View>
          <View style={styles.readings}>
            <View style={styles.row}>
              <WeatherIcon name={icon} size={38} color={iconColor} />
              <AppText
                variant="numeral"
                color="onMedia"
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                style={styles.temperature}
              >
                {temperature}
              </AppText>
            </View>
            {range && (
              <AppText
                variant="caption"
                color="onMedia"
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
              >
                {formatRange(range, lang, 'shortRange')}
              </AppText>
            )}
          </View>
        </View>
        {age && (
          <View style={styles.iconLine}>
            <WeatherIcon name="history" size={16} color="onMedia" />
            <AppText variant="captionStrong" color="onMedia" style={styles.iconLineText}>
              {age}
            </AppText>
          </View>
        )}
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: CITY_CARD_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  summary: { flexGrow: 1 },
  iconLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  iconLineText: { flexShrink: 1 },
  readings: { alignItems: 'flex-end', marginLeft: 'auto' },
  temperature: { minWidth: 60, textAlign: 'right' },
});
