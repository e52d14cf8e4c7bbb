import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useMember } from '@/lib/auth/authStore';

import { SignInGate } from './SignInGate';
import { stackRoutes } from './stackRoutes';
import { Tabs } from './Tabs';
import type { RouteDefinition, RouteName, StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

function renderRoute<Name extends RouteName>(route: RouteDefinition<Name>) {
  const { name, component, isMemberOnly, isGuestOnly, hasPanGesture } = route;
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      options={hasPanGesture ? { fullScreenGestureEnabled: false } : undefined}
      layout={({ children }) =>
        isGuestOnly ? (
          children
        ) : (
          <SignInGate access={isMemberOnly ? 'member' : 'public'}>{children}</SignInGate>
        )
      }
    />
  );
}

export function RootStack() {
  const isMember = useMember() !== null;
  // The navigator closes a route that is no longer listed, so signing in returns to its origin.
  const routes = stackRoutes.filter(({ isGuestOnly }) => !(isGuestOnly && isMember));
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {routes.map(renderRoute)}
    </Stack.Navigator>
  );
}
