import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BadLink } from '../components/organisms/BadLink';
import { ErrorBoundary } from '../components/organisms/ErrorBoundary';
import { UNKNOWN_ROUTE } from './linking';
import { SCREENS } from './screens';
import { rootOfTab } from './tabs';

const Stack = createNativeStackNavigator();

/** Every tab can hold every screen, so Back always returns to where the user came from. */
export function TabStack({ route }: { route: { name: string } }) {
  return (
    <Stack.Navigator
      initialRouteName={rootOfTab(route.name)}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {Object.entries(SCREENS).map(([name, { screen }]) => (
        <Stack.Screen key={name} name={name} getComponent={screen} />
      ))}
      <Stack.Screen name={UNKNOWN_ROUTE} getComponent={() => BadLink} />
    </Stack.Navigator>
  );
}
