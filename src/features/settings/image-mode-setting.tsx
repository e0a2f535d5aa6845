import { View } from 'react-native';

import { GroupHeading, RadioRow } from '@/components/list-row';
import { IMAGE_MODES } from '@/domain/settings';
import { useTranslation } from '@/locales/use-translation';
import { updateSettings, useSettings } from '@/stores/settings';

export function ImageModeSetting() {
  const { t } = useTranslation();
  const selectedMode = useSettings((settings) => settings.imageMode);
  return (
    <>
      <GroupHeading title={t('settings.imageMode.title')} />
      <View role="radiogroup" aria-label={t('settings.imageMode.title')}>
        {IMAGE_MODES.map((imageMode) => (
          <RadioRow
            key={imageMode}
            title={t(`settings.imageMode.${imageMode}.label`)}
            subtitle={t(`settings.imageMode.${imageMode}.hint`)}
            isSelected={imageMode === selectedMode}
            onPress={() => updateSettings({ imageMode })}
          />
        ))}
      </View>
    </>
  );
}
