import { StyleSheet, View } from 'react-native';

import type { Article, ArticleListItem } from '@/api/types';
import { Button } from '@/components/button';
import { EditorialNotice } from '@/components/editorial-notice';
import { Skeleton, SkeletonLine } from '@/components/skeleton';
import { useExternalActions } from '@/components/use-external-actions';
import { usePageWidth } from '@/components/use-page-width';
import { useTranslation } from '@/locales/use-translation';
import { PAGE_MARGIN, spacing } from '@/theme/metrics';
import { useAreReaderFontsSettled } from '@/theme/reader-fonts';

import { ArticleHeader } from './article-header';
import { ArticleImage } from './article-image';
import { ArticleBody } from './body/article-body';
import { ReadingScrollView } from './reading-scroll-view';

export type ArticleContentProps = {
  articleId: string;
  /** Gives the picture and the headline while `article` loads. */
  listItem?: ArticleListItem;
  article?: Article;
  isWithdrawn?: boolean;
  onListen: (article: Article) => void;
};

const SKELETON_LINE_WIDTHS = ['100%', '96%', '100%', '62%', '100%', '92%', '100%', '48%'] as const;

export function ArticleContent({
  articleId,
  listItem,
  article,
  isWithdrawn = false,
  onListen,
}: ArticleContentProps) {
  const { t } = useTranslation();
  const { openLink } = useExternalActions();
  const { pageWidth } = usePageWidth();
  const areFontsSettled = useAreReaderFontsSettled();

  const headerItem = article ?? listItem;
  const imageUrl = headerItem?.imageUrl;
  const isLoaded = article !== undefined && areFontsSettled;

  return (
    <ReadingScrollView articleId={articleId} isLoaded={isLoaded}>
      {imageUrl && <ArticleImage url={imageUrl} width={pageWidth} alt={article?.imageAlt} />}
      <View style={styles.text}>
        {isWithdrawn && (
          <EditorialNotice
            icon="alert-circle-outline"
            title={t('article.withdrawn.title')}
            message={t('article.withdrawn.notice')}
          />
        )}
        {headerItem && areFontsSettled && (
          <ArticleHeader listItem={headerItem} article={article} onListen={onListen} />
        )}
        {article?.correctionNote && (
          <EditorialNotice
            icon="create-outline"
            title={t('article.correction')}
            message={article.correctionNote}
          />
        )}
        {isLoaded ? (
          <ArticleBody html={article.bodyHtml} lang={article.lang} />
        ) : (
          <Skeleton style={styles.skeleton}>
            {SKELETON_LINE_WIDTHS.map((width, index) => (
              <SkeletonLine key={index} width={width} />
            ))}
          </Skeleton>
        )}
        {article?.isExcerpt && (
          <Button
            icon="open-outline"
            label={t('article.fullStory')}
            onPress={() => openLink(article.shareUrl)}
          />
        )}
      </View>
    </ReadingScrollView>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.lg, padding: PAGE_MARGIN, paddingBottom: spacing.xxl },
  skeleton: { gap: spacing.lg, paddingTop: spacing.sm },
});
