import { StyleSheet, View } from 'react-native';

import { GroupHeading } from '@/components/list-row';
import { SegmentedControl } from '@/components/segmented-control';
import { NIGHT_MODES } from '@/domain/settings';
import { useTranslation } from '@/locales/use-translation';
import { updateSettings, useSettings } from '@/stores/settings';
import { PAGE_MARGIN } from '@/theme/metrics';

export function NightModeSetting() {
  const { t } = useTranslation();
  const selectedMode = useSettings((settings) => settings.nightMode);
  return (
    <>
      <GroupHeading title={t('settings.nightMode.title')} />
      <View style={styles.control}>
        <SegmentedControl
          label={t('settings.nightMode.title')}
          options={NIGHT_MODES.map((value) => ({ value, label: t(`settings.nightMode.${value}`) }))}
          value={selectedMode}
          onChange={(nightMode) => updateSettings({ nightMode })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: PAGE_MARGIN },
});
