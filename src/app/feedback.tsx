import { FeedbackScreen } from '@/features/feedback/feedback-screen';

export default function FeedbackRoute() {
  return <FeedbackScreen />;
}
