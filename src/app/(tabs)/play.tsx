import { PlayScreen } from '@/features/videos/play-screen';

export default function PlayRoute() {
  return <PlayScreen />;
}
