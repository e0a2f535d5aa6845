import { ExplanationScreen } from '@/features/alerts/explanation-screen';

export default function AlertExplanationRoute() {
  return <ExplanationScreen />;
}
