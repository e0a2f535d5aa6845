import RenderHtml, {
  type CustomTagRendererRecord,
  HTMLContentModel,
  HTMLElementModel,
  type RenderHTMLProps,
} from 'react-native-render-html';

import { useExternalActions } from '@/components/use-external-actions';
import { usePageWidth } from '@/components/use-page-width';
import type { Language } from '@/domain/language';
import { useArticleTypography } from '@/theme/article-typography';
import { useTheme } from '@/theme/use-theme';

import { BodyEmbed } from './body-embed';
import { BodyImage } from './body-image';
import { BodyTable } from './body-table';
import { createHtmlStyles } from './html-styles';

const RENDERERS: CustomTagRendererRecord = { iframe: BodyEmbed, img: BodyImage, table: BodyTable };

/** React 19 ignores the library's defaultProps, so each one is passed here or in createHtmlStyles. */
const ENGINE_PROPS = {
  classesStyles: {},
  customHTMLElementModels: {
    iframe: HTMLElementModel.fromCustomModel({
      tagName: 'iframe',
      contentModel: HTMLContentModel.block,
    }),
  },
  enableCSSInlineProcessing: false,
  enableUserAgentStyles: true,
  htmlParserOptions: { decodeEntities: true },
  ignoredDomTags: [],
  ignoredStyles: [],
} satisfies Partial<RenderHTMLProps>;

/** The reader fonts leave room for vowel signs below the line, so their letters sit high in it. */
const BULLET_PROPS = { markerBoxStyle: { top: -2 } };

type ArticleBodyProps = { html: string; lang: Language };

export function ArticleBody({ html, lang }: ArticleBodyProps) {
  const { colors } = useTheme();
  const { contentWidth } = usePageWidth();
  const { openLink } = useExternalActions();
  const htmlStyles = createHtmlStyles(useArticleTypography(lang), colors);

  if (!html) return null;
  return (
    <RenderHtml
      {...ENGINE_PROPS}
      {...htmlStyles}
      source={{ html }}
      contentWidth={contentWidth}
      defaultTextProps={{ accessibilityLanguage: lang }}
      renderers={RENDERERS}
      renderersProps={{ ul: BULLET_PROPS, a: { onPress: (_event, href) => openLink(href) } }}
    />
  );
}
