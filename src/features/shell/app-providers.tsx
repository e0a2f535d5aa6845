import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createQueryClient, startRefetchTriggers } from '@/queries/query-client';
import { type Services, ServicesContext } from '@/services/services';
import { loadBookmarkIndex } from '@/stores/bookmark-index';
import { startClock } from '@/stores/clock';
import { refreshNetworkState, startConnectionMonitor } from '@/stores/connection-monitor';
import { loadPersistedStores } from '@/stores/persisted-store';
import { startStorageCleanup } from '@/stores/storage-cleanup';
import { READER_FONT_ASSETS } from '@/theme/reader-fonts';

/** Mounts `children` once the stored state has loaded, so no frame has the wrong theme or language. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // The app opens with defaults when one of these fails.
    void Promise.allSettled([
      loadPersistedStores(),
      loadBookmarkIndex(services.files),
      refreshNetworkState(services.network),
      loadFonts(Ionicons.font),
    ]).then(() => setIsReady(true));
  }, [services]);

  // A layout effect runs before the effects that send the first requests.
  useLayoutEffect(() => {
    if (!isReady) return;
    const stopFunctions = [
      startClock(services.api),
      startConnectionMonitor(services),
      startRefetchTriggers(queryClient),
      startStorageCleanup(services),
    ];
    // useAreReaderFontsSettled tries again after a failure.
    loadFonts(READER_FONT_ASSETS).catch(() => undefined);
    return () => stopFunctions.forEach((stop) => stop());
  }, [isReady, queryClient, services]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
