import { LiveScreen } from '@/features/live/live-screen';

export default function LiveRoute() {
  return <LiveScreen />;
}
