import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Article } from '@/api/types';
import { BottomSheet } from '@/components/bottom-sheet';
import { IconButton } from '@/components/icon-button';
import { TextSettingsControls } from '@/components/text-settings-controls';
import { StackTopBar } from '@/components/top-bars';
import { useBookmarkActions } from '@/components/use-bookmark-actions';
import { useExternalActions } from '@/components/use-external-actions';
import { useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { useBookmark } from '@/stores/bookmark-index';
import { showToast } from '@/stores/toast';

/** The actions on `article` are disabled until it has loaded. */
export function ArticleToolbar({ article, hasImage }: { article?: Article; hasImage: boolean }) {
  const { t } = useTranslation();
  const { shareItem } = useExternalActions();
  const { toggleBookmark } = useBookmarkActions();
  const isBookmarked = useBookmark('article', article?.id ?? '') !== undefined;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <StackTopBar>
        <IconButton
          icon="text-outline"
          label={t('common.textSettings.open')}
          onPress={() => setIsSheetOpen(true)}
        />
        {hasImage && <SaveImageButton imageUrl={article?.imageUrl} />}
        <IconButton
          icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
          label={t(isBookmarked ? 'common.bookmark.remove' : 'common.bookmark.add')}
          hasHaptic
          disabled={!article}
          onPress={() => article && void toggleBookmark({ kind: 'article', snapshot: article })}
        />
        <IconButton
          icon="share-social-outline"
          label={t('common.share')}
          disabled={!article}
          onPress={() => article && shareItem(article)}
        />
      </StackTopBar>
      <BottomSheet
        title={t('common.textSettings.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <TextSettingsControls />
      </BottomSheet>
    </>
  );
}

function SaveImageButton({ imageUrl }: { imageUrl?: string | null }) {
  const { t } = useTranslation();
  const { api, gallery } = useServices();
  const { mutate: saveImage, isPending } = useMutation({
    async mutationFn(url: string) {
      if (!(await gallery.requestPermission())) return 'denied';
      await gallery.saveImage(api.resolveUrl(url));
      return 'saved';
    },
    onSettled: (result) => showToast(t(`article.saveImage.${result ?? 'failed'}`)),
  });
  return (
    <IconButton
      icon="download-outline"
      label={t('article.saveImage.action')}
      disabled={!imageUrl || isPending}
      onPress={() => imageUrl && saveImage(imageUrl)}
    />
  );
}
