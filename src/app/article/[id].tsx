import { useLocalSearchParams } from 'expo-router';

import { ArticleScreen } from '@/features/article/article-screen';

export default function ArticleRoute() {
  const { id, origin } = useLocalSearchParams<{ id: string; origin?: 'list' }>();
  return <ArticleScreen key={id} articleId={id} isFromList={origin === 'list'} />;
}
