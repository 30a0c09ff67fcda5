import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { findFocusedRoute, type NavigationState } from '@react-navigation/native';
import { use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dock } from '../components/organisms/Dock';
import { ToastHost } from '../components/organisms/ToastHost';
import { useLocale } from '../hooks/useLocale';
import { usePaper } from '../hooks/usePaper';
import { PlayerBar } from '../screens/audio/PlayerBar';
import { openPath } from '../store/navigator';
import { useTheme } from '../theme/useTheme';
import { ROUTES } from './routes';
import { LaterScreensContext } from './RouteScreen';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

type FrameProps = {
  state: NavigationState;
  navigation: { navigate: (name: string) => void };
  children: React.ReactNode;
};

function ShellFrame({ state, navigation, children }: FrameProps) {
  const { t } = useLocale();
  const { isWide } = useTheme();
  const insets = useSafeAreaInsets();
  const route = findFocusedRoute(state)?.name ?? '';
  const hasDock = !ROUTES[route]?.fullScreen;
  // Until they are there, a tab opens by its path, which waits for them.
  const hasScreens = !!use(LaterScreensContext);
  const paper = usePaper().surfaces.page.background;

  const slots = TABS.map(({ name, root, icon }, index) => {
    const isActive = index === state.index;
    const onPress = () => (isActive || !hasScreens ? openPath(root) : navigation.navigate(name));
    return { key: name, label: t(`common.tabs.${name}`), icon, isActive, onPress };
  });

  return (
    <View
      style={[
        styles.fill,
        { flexDirection: isWide ? 'row' : 'column-reverse' },
        { paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      {/* It and the player are first in the tab order, where no long list stands in the way. */}
      {hasDock && <Dock slots={slots} />}
      <View
        style={[
          styles.footFirst,
          (isWide || !hasDock) && { paddingBottom: insets.bottom },
          ROUTES[route]?.onPaper && { backgroundColor: paper },
        ]}
      >
        {route !== '/audio/player' && <PlayerBar />}
        <View role="main" style={styles.fill}>
          {children}
          <ToastHost />
        </View>
      </View>
    </View>
  );
}

export function TabShell() {
  return (
    <Tabs.Navigator
      tabBar={() => null}
      layout={frame => <ShellFrame {...frame} />}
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footFirst: { flex: 1, flexDirection: 'column-reverse' },
});
