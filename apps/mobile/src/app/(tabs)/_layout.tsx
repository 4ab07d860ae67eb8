import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar, TABS } from '../../components/shell/navigation/TabBar';
import { TabScreenContext } from '../../components/ui/Screen';

export default function TabsLayout(): ReactElement {
  return (
    <TabScreenContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabScreenContext>
  );
}
