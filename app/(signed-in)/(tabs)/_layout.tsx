import { Tabs } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { TabBar } from '@/components/home/TabBar';
import { guardScreen } from '@/components/ui/guardScreen';

/** The router redraws every mounted screen at each step, so the tabs, which stay mounted, are all memoised. */
export default memo(function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={({ state, insets, navigation }) => (
        <TabBar current={state.routes[state.index]?.name} bottom={insets.bottom} navigation={navigation} />
      )}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
});
