import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { SignInGate } from './SignInGate';
import { TabBar } from './TabBar';
import { tabRoutes } from './tabRoutes';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator
      // Gating the layout rather than the navigator keeps the selected tab behind Sign-in.
      layout={({ children }) => <SignInGate access="guest">{children}</SignInGate>}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {tabRoutes.map(({ name, component, isMemberOnly }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          layout={({ children }) => (
            <SignInGate access={isMemberOnly ? 'member' : 'guest'}>{children}</SignInGate>
          )}
        />
      ))}
    </Tab.Navigator>
  );
}
