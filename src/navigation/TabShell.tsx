import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { findFocusedRoute, type NavigationState } from '@react-navigation/native';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { ToastHost } from '../components/organisms/ToastHost';
import { PlayerBar } from '../screens/audio/PlayerBar';
import { ROUTES } from './routes';
import { ShellFrame } from './ShellFrame';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

// Without this, a browser keeps hidden tabs within the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator();

type Layout = {
  state: NavigationState;
  navigation: { navigate: (name: string) => void };
  children: React.ReactNode;
};

function inShell({ state, navigation, children }: Layout) {
  const route = findFocusedRoute(state)?.name ?? '';
  return (
    <ShellFrame
      {...ROUTES[route]}
      tab={TABS[state.index]!.name}
      onSwitch={tab => navigation.navigate(tab)}
      bar={route !== '/audio/player' && <PlayerBar />}
    >
      {children}
      <ToastHost />
    </ShellFrame>
  );
}

export function TabShell() {
  return (
    <Tabs.Navigator
      tabBar={() => null}
      layout={inShell}
      detachInactiveScreens
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}
