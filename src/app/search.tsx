import { useLocalSearchParams } from 'expo-router';

import { ARTICLE_SCOPE, VIDEO_SCOPE } from '@/features/search/search-scopes';
import { SearchScreen } from '@/features/search/search-screen';

export default function SearchRoute() {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return section === 'play' ? (
    <SearchScreen scope={VIDEO_SCOPE} />
  ) : (
    <SearchScreen scope={ARTICLE_SCOPE} />
  );
}
