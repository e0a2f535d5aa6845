import type { MixedStyleDeclaration, TRenderEngineConfig } from 'react-native-render-html';

import type { ArticleTypography } from '@/theme/article-typography';
import type { Colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

export function createHtmlStyles(
  typography: ArticleTypography,
  colors: Colors,
): TRenderEngineConfig {
  const { body, heading, subheading, small, fontFamilies } = typography;
  const blockMargins = {
    marginTop: 0,
    marginBottom: Math.round(body.fontSize * 0.85),
    marginLeft: 0,
    marginRight: 0,
  };
  const headingMargins = { marginTop: spacing.sm, marginBottom: spacing.sm };
  const bold: MixedStyleDeclaration = { fontFamily: fontFamilies.bold, fontWeight: 'normal' };
  const caption: MixedStyleDeclaration = {
    ...small,
    color: colors.textSecondary,
    fontStyle: 'normal',
    textAlign: 'left',
  };
  const list = { ...blockMargins, paddingLeft: body.fontSize * 1.5 };

  return {
    baseStyle: { ...body, color: colors.textPrimary },
    emSize: body.fontSize,
    systemFonts: Object.values(fontFamilies),
    fallbackFonts: {
      serif: fontFamilies.italic,
      'sans-serif': fontFamilies.italic,
      monospace: fontFamilies.monospace,
    },
    tagsStyles: {
      p: blockMargins,
      h2: { ...heading, ...headingMargins },
      h3: { ...subheading, ...headingMargins },
      h4: { ...body, ...bold, ...headingMargins },
      strong: bold,
      em: { fontFamily: fontFamilies.italic },
      a: { color: colors.link, textDecorationColor: colors.link },
      ul: list,
      ol: list,
      li: { marginBottom: spacing.xs, paddingLeft: spacing.xs },
      blockquote: {
        ...blockMargins,
        // Its last paragraph's margin is the bottom padding.
        paddingTop: blockMargins.marginBottom,
        paddingHorizontal: spacing.lg,
        backgroundColor: colors.surface,
        borderLeftWidth: 4,
        borderLeftColor: colors.accent,
      },
      figure: blockMargins,
      figcaption: caption,
      caption: { ...caption, marginBottom: spacing.sm },
      table: { ...small, ...blockMargins },
      th: bold,
      pre: {
        ...blockMargins,
        fontSize: small.fontSize,
        padding: spacing.md,
        backgroundColor: colors.surface,
        borderRadius: radii.card,
      },
      hr: { ...blockMargins, backgroundColor: colors.border },
    },
  };
}
