import { BookmarksScreen } from '@/features/bookmarks/bookmarks-screen';

export default function BookmarksRoute() {
  return <BookmarksScreen />;
}
