import { ReadScreen } from '@/features/read/read-screen';

export default function ReadRoute() {
  return <ReadScreen />;
}
