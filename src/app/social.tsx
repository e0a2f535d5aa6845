import { SocialScreen } from '@/features/social/social-screen';

export default function SocialRoute() {
  return <SocialScreen />;
}
