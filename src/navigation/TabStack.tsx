import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BadLink } from '../components/organisms/BadLink';
import { ErrorBoundary } from '../components/organisms/ErrorBoundary';
import { UNKNOWN_ROUTE } from './linking';
import { ROUTES } from './routes';
import { RouteScreen } from './RouteScreen';
import { rootOfTab } from './tabs';

const Stack = createNativeStackNavigator();

/** Every tab can hold every screen, so Back always returns to where the user came from. */
export function TabStack({ route }: { route: { name: string } }) {
  return (
    <Stack.Navigator
      initialRouteName={rootOfTab(route.name)}
      // iOS 26 would go back at a swipe anywhere, also on a page, a card or the seek bar.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {Object.keys(ROUTES).map(name => (
        <Stack.Screen key={name} name={name} component={RouteScreen} />
      ))}
      <Stack.Screen name={UNKNOWN_ROUTE} getComponent={() => BadLink} />
    </Stack.Navigator>
  );
}
