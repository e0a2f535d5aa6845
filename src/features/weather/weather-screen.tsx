import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { CachedContent } from '@/components/cached-content';
import { ScreenFrame } from '@/components/screen-frame';
import { TabTopBar } from '@/components/top-bars';
import { useRefreshControl } from '@/components/use-refresh-control';
import { useTranslation } from '@/locales/use-translation';
import { useNow } from '@/stores/clock';
import { PAGE_MARGIN, pageColumn, spacing } from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT } from '@/theme/typography';

import { CityCard } from './city-card';
import { findNewestReport } from './forecast-rules';
import { formatReportAge } from './format-weather';
import { useOrderedCities } from './pinned-cities';
import { useCities } from './queries';
import { CityListSkeleton } from './skeletons';
import type { CityWeather } from './types';

export function WeatherScreen() {
  const { t, lang } = useTranslation();
  const now = useNow();
  const query = useCities();
  const cities = query.data;
  const newestReport = findNewestReport(cities ?? []);

  return (
    <ScreenFrame isTab>
      <TabTopBar title={t('common.tabs.weather')}>
        {newestReport && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            style={styles.age}
          >
            {formatReportAge(newestReport, lang, now)}
          </AppText>
        )}
      </TabTopBar>
      <CachedContent
        query={query}
        offlineMessage={t('weather.offlineMessage')}
        skeleton={<CityListSkeleton />}
      >
        {cities && <CityList cities={cities} />}
      </CachedContent>
    </ScreenFrame>
  );
}

function CityList({ cities }: { cities: CityWeather[] }) {
  const { t } = useTranslation();
  const orderedCities = useOrderedCities(cities);
  const refreshControl = useRefreshControl();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
    >
      {orderedCities.map((city) => (
        <Animated.View key={city.cityId} layout={LinearTransition}>
          <CityCard city={city} />
        </Animated.View>
      ))}
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t('weather.pin.hint')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  age: { paddingRight: spacing.md },
  list: { ...pageColumn, gap: spacing.sm, padding: PAGE_MARGIN, paddingTop: spacing.xs },
  hint: { paddingTop: spacing.sm, textAlign: 'center' },
});
