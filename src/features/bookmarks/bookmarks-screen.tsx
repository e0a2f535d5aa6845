import { useState } from 'react';

import { ScreenFrame } from '@/components/screen-frame';
import { StackTopBar } from '@/components/top-bars';
import { UnderlinedTabs } from '@/components/underlined-tabs';
import type { ItemKind } from '@/domain/retention';
import { useTranslation } from '@/locales/use-translation';

import { BookmarkList } from './bookmark-list';

export function BookmarksScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ItemKind>('article');
  return (
    <ScreenFrame>
      <StackTopBar title={t('bookmarks.title')} />
      <UnderlinedTabs
        options={[
          { value: 'article', label: t('bookmarks.article.tab') },
          { value: 'video', label: t('bookmarks.video.tab') },
        ]}
        value={kind}
        onChange={setKind}
      />
      <BookmarkList key={kind} kind={kind} />
    </ScreenFrame>
  );
}
