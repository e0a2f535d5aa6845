import { type ComponentProps, use } from 'react';

import { NewsImageView } from '@/components/news-image';
import { useNewsImage } from '@/components/use-news-image';
import { useServices } from '@/services/services';
import { storeLoadedImages } from '@/stores/stored-images';

import { PageVisibilityContext } from './page-visibility';

type ArticleImageProps = Omit<ComponentProps<typeof NewsImageView>, 'image' | 'onLoad'> & {
  url: string;
};

/** A picture of an article. It loads once its page has been visible, and is then stored for offline. */
export function ArticleImage({ url, ...props }: ArticleImageProps) {
  const services = useServices();
  const isUnvisited = use(PageVisibilityContext) === 'unvisited';
  const image = useNewsImage({ url: isUnvisited ? null : url, usage: 'lead', width: props.width });
  return (
    <NewsImageView
      image={image}
      onLoad={() => void storeLoadedImages(services, [url])}
      {...props}
    />
  );
}
