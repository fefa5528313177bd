import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { BottomNavigation } from '@/components/shell/bottom-navigation';

export { RouteErrorScreen as ErrorBoundary } from '@/components/shell/route-error-screen';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => <BottomNavigation state={state} navigation={navigation} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="inbox" />
    </Tabs>
  );
}
