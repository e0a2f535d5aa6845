import { ScrollView, StyleSheet } from 'react-native';

import { CachedContent } from '@/components/cached-content';
import { ScreenFrame } from '@/components/screen-frame';
import { StackTopBar } from '@/components/top-bars';
import { Touchable } from '@/components/touchable';
import { useRefreshControl } from '@/components/use-refresh-control';
import { useTranslation } from '@/locales/use-translation';
import { PAGE_MARGIN, pageColumn, spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { CurrentConditions } from './current-conditions';
import { ForecastTable } from './forecast-table';
import { getCityName } from './format-weather';
import { useCityPin } from './pinned-cities';
import { useCity } from './queries';
import { ForecastSkeleton } from './skeletons';
import { SunTimesRow } from './sun-times-row';
import type { CityWeather } from './types';
import { WeatherIcon } from './weather-icon';

export function ForecastScreen({ cityId }: { cityId: string }) {
  const { t, lang } = useTranslation();
  const { city, query } = useCity(cityId);
  const refreshControl = useRefreshControl();

  return (
    <ScreenFrame>
      <StackTopBar title={city ? getCityName(city, lang) : t('common.tabs.weather')} isRefreshable>
        {city && <PinButton city={city} />}
      </StackTopBar>
      <CachedContent
        query={query}
        offlineMessage={t('weather.offlineMessage')}
        skeleton={<ForecastSkeleton />}
      >
        {city && (
          // It holds no control, so it takes focus itself to scroll with a keyboard.
          <ScrollView
            tabIndex={0}
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            <CurrentConditions city={city} />
            <ForecastTable city={city} />
            <SunTimesRow city={city} />
          </ScrollView>
        )}
      </CachedContent>
    </ScreenFrame>
  );
}

function PinButton({ city }: { city: CityWeather }) {
  const { isPinned, actionLabel, togglePin } = useCityPin(city);
  return (
    <Touchable aria-label={actionLabel} hasHaptic onPress={togglePin} style={styles.pinButton}>
      <WeatherIcon
        name={isPinned ? 'pin' : 'pin-outline'}
        size={24}
        color={isPinned ? 'primary' : 'textPrimary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { ...pageColumn, gap: spacing.md, padding: PAGE_MARGIN, paddingTop: spacing.xs },
  pinButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
