import { useLocalSearchParams } from 'expo-router';

import { VideoScreen } from '@/features/videos/video-screen';

export default function VideoRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VideoScreen key={id} videoId={id} />;
}
