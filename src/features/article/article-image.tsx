import { type ComponentProps, use } from 'react';

import { NewsImage } from '@/components/news-image';
import { useServices } from '@/services/services';
import { storeLoadedImages } from '@/stores/stored-images';

import { PageVisibilityContext } from './page-visibility';

type ArticleImageProps = Omit<ComponentProps<typeof NewsImage>, 'usage' | 'onLoad'> & {
  url: string;
};

/** A picture of an article. It loads once its page has been visible, and is then stored for offline. */
export function ArticleImage({ url, ...props }: ArticleImageProps) {
  const services = useServices();
  const isUnvisited = use(PageVisibilityContext) === 'unvisited';
  return (
    <NewsImage
      url={isUnvisited ? null : url}
      usage="lead"
      onLoad={() => void storeLoadedImages(services, [url])}
      {...props}
    />
  );
}
