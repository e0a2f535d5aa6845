import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import * as v from 'valibot';

import { createPersistedStore } from '@/stores/persisted-store';
import { useSettings } from '@/stores/settings';

/** Lets the list paint before the modal covers it. */
const OPEN_DELAY_MS = 600;

const useExplanation = createPersistedStore({
  name: 'alert-explanation',
  version: 1,
  schema: v.object({ isPending: v.boolean() }),
  initialState: { isPending: true },
});

/**
 * Opens the explanation screen once per installation, when the calling screen is focused and has
 * called the returned function.
 */
export function useExplanationTrigger(): () => void {
  const isPending = useExplanation((state) => state.isPending);
  const isFocused = useIsFocused();
  const [isTriggered, setIsTriggered] = useState(false);

  useEffect(() => {
    if (!isPending || !isFocused || !isTriggered) return;
    const timer = setTimeout(openExplanation, OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPending, isFocused, isTriggered]);

  return () => setIsTriggered(true);
}

function openExplanation(): void {
  void useExplanation.saveState({ isPending: false });
  // After an offline first launch, the reader may already have used the switch in Settings.
  if (!useSettings.getState().notificationsOn) router.push('/alert-explanation');
}
