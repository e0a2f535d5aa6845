import { router } from 'expo-router';

import { BrandMark } from '@/components/brand-mark';
import { IconButton } from '@/components/icon-button';
import { LanguageToggle } from '@/components/language-toggle';
import { ScreenFrame } from '@/components/screen-frame';
import { TabTopBar } from '@/components/top-bars';
import { useTranslation } from '@/locales/use-translation';

import { ArticleFeed } from './article-feed';

type ReadScreenProps = {
  /** Called whenever the list goes from no headlines to some. */
  onHeadlinesShown?: () => void;
};

export function ReadScreen({ onHeadlinesShown }: ReadScreenProps) {
  const { t, lang } = useTranslation();
  return (
    <ScreenFrame isTab>
      <TabTopBar title={t('common.appName')} leading={<BrandMark size={30} />}>
        <LanguageToggle isCompact />
        <IconButton
          icon="chatbubbles-outline"
          label={t('read.social')}
          onPress={() => router.navigate('/social')}
        />
        <IconButton
          icon="search-outline"
          label={t('common.search')}
          onPress={() => router.navigate('/search?section=read')}
        />
      </TabTopBar>
      <ArticleFeed key={lang} lang={lang} onHeadlinesShown={onHeadlinesShown} />
    </ScreenFrame>
  );
}
