import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock, SkeletonLine } from '@/components/skeleton';
import { PAGE_MARGIN, pageColumn, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { CITY_CARD_HEIGHT } from './city-card';
import { CURRENT_CONDITIONS_HEIGHT } from './current-conditions';
import { FORECAST_ROW_HEIGHT } from './forecast-row';

const CITY_COUNT = 8;
const FORECAST_DAY_COUNT = 5;

export function CityListSkeleton() {
  const { colors } = useTheme();
  return (
    <Skeleton style={[styles.page, { gap: spacing.sm }]}>
      {Array.from({ length: CITY_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.card,
            styles.row,
            { height: CITY_CARD_HEIGHT, backgroundColor: colors.surface },
          ]}
        >
          <View style={styles.lines}>
            <SkeletonLine width={110} height={18} />
            <SkeletonLine width={70} height={12} />
          </View>
          <SkeletonLine width={96} height={44} />
        </View>
      ))}
    </Skeleton>
  );
}

export function ForecastSkeleton() {
  const { colors } = useTheme();
  return (
    <Skeleton style={[styles.page, { gap: spacing.md }]}>
      <SkeletonBlock style={{ height: CURRENT_CONDITIONS_HEIGHT }} />
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <SkeletonLine width={120} height={12} />
        {Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => (
          <View key={index} style={[styles.row, { height: FORECAST_ROW_HEIGHT }]}>
            <View style={styles.lines}>
              <SkeletonLine width={80} />
              <SkeletonLine width={56} height={10} />
            </View>
            <SkeletonLine width="50%" height={8} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: {
    ...pageColumn,
    flex: 1,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: spacing.xs,
    overflow: 'hidden',
  },
  card: { padding: spacing.lg, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  lines: { gap: spacing.sm },
});
