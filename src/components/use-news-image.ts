import { useState } from 'react';
import { PixelRatio } from 'react-native';

import { chooseRenditionWidth, type ImageUsage } from '@/domain/image-policy';
import { useLocalImage } from '@/queries/use-local-image';
import { useServices } from '@/services/services';
import { useIsOnline, useIsSlowNetwork, useShouldLoadImages } from '@/stores/connection';
import { getRenditionUrl } from '@/stores/stored-images';

type NewsImageSource = {
  /** A root-relative `imageUrl` or `thumbUrl` from the API. */
  url: string | null;
  usage: ImageUsage;
  /** The drawn width in dp. */
  width: number;
};

export type NewsImageState = {
  status: 'pending' | 'shown' | 'withheld' | 'failed' | 'offline';
  /** The copy that the phone already holds, if any. */
  localUri: string | null;
  /** The rendition to download, if the image mode allows it and the local copy is narrower. */
  remoteUrl: string | null;
  /** Downloads a withheld or failed image. Null in every other status. */
  requestImage: (() => void) | null;
  handleLoad: () => void;
  handleError: () => void;
};

/** What has happened to `url`. A recycled list row keeps its state, so each event names its URL. */
type ImageEvents = {
  url: string | null;
  isRequested?: boolean;
  loadedUrl?: string | null;
  hasFailed?: boolean;
};

/** Applies the data saver to one image. An image that the phone holds always shows. */
export function useNewsImage({ url, usage, width }: NewsImageSource): NewsImageState {
  const services = useServices();
  const isOnline = useIsOnline();
  const isSlow = useIsSlowNetwork();
  const shouldLoad = useShouldLoadImages();
  const [lastEvents, setEvents] = useState<ImageEvents>({ url });
  const events: ImageEvents = lastEvents.url === url ? lastEvents : { url };

  // A download that a lost connection has ended is tried again on reconnect.
  if (!isOnline && events.hasFailed) setEvents({ ...events, hasFailed: false });

  const { localImage, isPending, refreshLocalImage } = useLocalImage(url);
  const renditionWidth = chooseRenditionWidth({
    usage,
    isSlow,
    widthPx: PixelRatio.getPixelSizeForLayoutSize(width),
  });
  const isDownloadNeeded = !isPending && (localImage?.width ?? 0) < renditionWidth;
  const isDownloadAllowed = isOnline && !events.hasFailed && (shouldLoad || events.isRequested);
  const downloadUrl =
    url && isDownloadNeeded && isDownloadAllowed
      ? getRenditionUrl(services, url, renditionWidth)
      : null;
  const remoteUrl = events.loadedUrl ?? downloadUrl;

  function getStatus(): NewsImageState['status'] {
    if (remoteUrl || localImage) return 'shown';
    if (isPending) return 'pending';
    if (!isOnline) return 'offline';
    return events.hasFailed ? 'failed' : 'withheld';
  }
  const status = getStatus();

  return {
    status,
    localUri: localImage?.uri ?? null,
    remoteUrl,
    requestImage:
      status === 'withheld' || status === 'failed'
        ? () => setEvents({ url, isRequested: true })
        : null,
    handleLoad() {
      setEvents({ ...events, loadedUrl: remoteUrl });
      // Other views of a withheld image do not load it themselves.
      if (events.isRequested) void refreshLocalImage();
    },
    handleError: () => setEvents({ ...events, hasFailed: true }),
  };
}
