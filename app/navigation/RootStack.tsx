import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { stackRoutes } from './stackRoutes';
import { Tabs } from './Tabs';
import type { RouteDefinition, RouteName, StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

function renderRoute<Name extends RouteName>({ name, component }: RouteDefinition<Name>) {
  return <Stack.Screen key={name} name={name} component={component} />;
}

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {stackRoutes.map(renderRoute)}
    </Stack.Navigator>
  );
}
