import { Platform } from 'react-native';

import { useTranslation } from '@/locales/use-translation';

import { Touchable, type TouchableProps } from './touchable';

export function TabButton({ isSelected, ...props }: TouchableProps & { isSelected: boolean }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      // React Native maps this role to no iOS trait, so VoiceOver would read a tab as plain text.
      aria-valuetext={Platform.OS === 'ios' ? t('common.tabRole') : undefined}
      hasHaptic
      {...props}
    />
  );
}
