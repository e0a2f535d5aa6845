import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/services/services';
import { findLocalImage, type LocalImage } from '@/stores/stored-images';

type LocalImageState = {
  localImage: LocalImage | null;
  isPending: boolean;
  /** Looks the image up again, for every mounted view of it that has found no copy. */
  refreshLocalImage: () => Promise<void>;
};

/** Returns the copy of the image at `url` that the phone holds. */
export function useLocalImage(url: string | null): LocalImageState {
  const services = useServices();
  const queryClient = useQueryClient();
  const viewId = useId();

  // Each view does its own lookup, and no refetch swaps the source of an image on screen.
  const { data: localImage = null, isPending } = useQuery({
    queryKey: ['local-image', url, viewId],
    queryFn: url === null ? skipToken : () => findLocalImage(services, url),
    staleTime: 'static',
    gcTime: 0,
  });

  async function refreshLocalImage() {
    if (url === null) return;
    const image = await findLocalImage(services, url);
    queryClient.setQueriesData<LocalImage | null>(
      { queryKey: ['local-image', url] },
      (currentImage) => currentImage ?? image,
    );
  }

  return { localImage, isPending, refreshLocalImage };
}
