import { getData } from '@/api/client';
import type { Video } from '@/api/types';
import { trackWithdrawal } from '@/queries/track-withdrawal';
import { type ItemState, useItem } from '@/queries/use-item';
import type { FileService } from '@/services/files';
import { type Services, useServices } from '@/services/services';
import { readBookmarkFile, refreshBookmark } from '@/stores/bookmarks';

export function useVideo(videoId: string): ItemState<Video> {
  const services = useServices();
  return useItem({
    kind: 'video',
    itemId: videoId,
    readStoredItem: () => readSnapshot(services.files, videoId),
    fetchItem: (signal) => fetchVideo(services, videoId, signal),
  });
}

async function readSnapshot(files: FileService, videoId: string): Promise<Video | null> {
  const file = await readBookmarkFile(files, 'video', videoId);
  return file?.kind === 'video' ? file.snapshot : null;
}

/** Also applies the reply to the video's bookmark, and a withdrawal to the lists. */
async function fetchVideo(
  { api, files }: Services,
  id: string,
  signal: AbortSignal,
): Promise<Video> {
  const request = getData(api.GET('/videos/{id}', { params: { path: { id } }, signal }));
  const video = await trackWithdrawal(files, 'video', id, request);
  void refreshBookmark(files, { kind: 'video', snapshot: video });
  return video;
}
