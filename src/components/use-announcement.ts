import { useEffect } from 'react';

import { useServices } from '@/services/services';

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const { accessibility } = useServices();
  useEffect(() => {
    if (message) accessibility.announceMessage(message);
  }, [accessibility, message]);
}
