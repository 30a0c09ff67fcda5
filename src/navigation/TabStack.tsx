import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BadLink } from '../components/organisms/BadLink';
import { ErrorBoundary } from '../components/organisms/ErrorBoundary';
import type { RoutePattern } from '../features/links';
import { InFrontContext } from '../hooks/useIsInFront';
import { UNKNOWN_ROUTE } from './linking';
import { ROUTES } from './routes';
import { SCREENS } from './screens';
import { rootOfTab } from './tabs';

const Stack = createNativeStackNavigator();

const Surroundings = ({ children }: { children: React.ReactNode }) => (
  <InFrontContext value={useIsFocused()}>
    <ErrorBoundary>{children}</ErrorBoundary>
  </InFrontContext>
);

/** Every tab can hold every screen, so Back always returns to where the user came from. */
export function TabStack({ route }: { route: { name: string } }) {
  return (
    <Stack.Navigator
      initialRouteName={rootOfTab(route.name)}
      // iOS 26 would go back at a swipe anywhere, also on a page, a card or the seek bar.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children }) => <Surroundings>{children}</Surroundings>}
    >
      {Object.keys(ROUTES).map(name => (
        <Stack.Screen key={name} name={name} getComponent={SCREENS[name as RoutePattern]} />
      ))}
      <Stack.Screen name={UNKNOWN_ROUTE} getComponent={() => BadLink} />
    </Stack.Navigator>
  );
}
