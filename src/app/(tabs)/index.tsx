import { useExplanationTrigger } from '@/features/alerts/use-explanation-trigger';
import { ReadScreen } from '@/features/read/read-screen';

export default function ReadRoute() {
  const triggerExplanation = useExplanationTrigger();
  return <ReadScreen onHeadlinesShown={triggerExplanation} />;
}
