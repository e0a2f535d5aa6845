import { router } from 'expo-router';

import { IconButton } from '@/components/icon-button';
import { LanguageToggle } from '@/components/language-toggle';
import { ScreenFrame } from '@/components/screen-frame';
import { TabTopBar } from '@/components/top-bars';
import { useTranslation } from '@/locales/use-translation';

import { VideoFeed } from './video-feed';

export function PlayScreen() {
  const { t, lang } = useTranslation();
  return (
    <ScreenFrame isTab>
      <TabTopBar title={t('common.tabs.play')}>
        <LanguageToggle isCompact />
        <IconButton
          icon="search-outline"
          label={t('common.search')}
          onPress={() => router.navigate('/search?section=play')}
        />
      </TabTopBar>
      <VideoFeed key={lang} lang={lang} />
    </ScreenFrame>
  );
}
