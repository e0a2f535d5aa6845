import { useTranslation } from '@/locales/use-translation';
import { updateSettings } from '@/stores/settings';

import { SegmentedControl } from './segmented-control';

/** Sets the one language that both the content and the interface follow. */
export function LanguageToggle({ isCompact = false }: { isCompact?: boolean }) {
  const { t, lang } = useTranslation();
  return (
    <SegmentedControl
      label={t('common.language.label')}
      isCompact={isCompact}
      options={[
        {
          value: 'en',
          label: t('common.language.en'),
          shortLabel: isCompact ? t('common.language.enShort') : undefined,
        },
        { value: 'hi', label: t('common.language.hi') },
      ]}
      value={lang}
      onChange={(selectedLang) => updateSettings({ lang: selectedLang })}
    />
  );
}
