import { router } from 'expo-router';

import { BrandMark } from '@/components/brand-mark';
import { IconButton } from '@/components/icon-button';
import { LanguageToggle } from '@/components/language-toggle';
import { ScreenFrame } from '@/components/screen-frame';
import { TabTopBar } from '@/components/top-bars';
import { usePageWidth } from '@/components/use-page-width';
import { useTranslation } from '@/locales/use-translation';

import { ArticleFeed } from './article-feed';

/** On a narrower screen the top bar has room for the name or the mark, not both. */
const MINIMUM_WIDTH_FOR_MARK = 360;

type ReadScreenProps = {
  /** Called whenever the list goes from no headlines to some. */
  onHeadlinesShown?: () => void;
};

export function ReadScreen({ onHeadlinesShown }: ReadScreenProps) {
  const { t, lang } = useTranslation();
  const isNarrow = usePageWidth().pageWidth < MINIMUM_WIDTH_FOR_MARK;
  return (
    <ScreenFrame isTab>
      <TabTopBar
        title={t('common.appName')}
        titleVariant={isNarrow ? 'section' : 'brand'}
        leading={!isNarrow && <BrandMark size={30} />}
      >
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
