import { Tabs } from 'expo-router/js-tabs';

import { MiniPlayer } from '@/features/live/mini-player';
import { TabBar } from '@/features/shell/tab-bar';

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          {props.state.routes[props.state.index]?.name !== 'live' && <MiniPlayer />}
          <TabBar {...props} />
        </>
      )}
    />
  );
}
