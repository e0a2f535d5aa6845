import { AboutScreen } from '@/features/more/about-screen';

export default function AboutRoute() {
  return <AboutScreen />;
}
