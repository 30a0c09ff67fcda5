import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useEffect, useMemo } from 'react';
import { useLocale } from '../hooks/useLocale';
import { bindNavigator } from '../store/navigator';
import { useSetting } from '../store/settingsStore';
import { useSurface, useTheme } from '../theme/useTheme';
import { createNavigator } from './createNavigator';
import { LINKING } from './linking';
import { SCREENS } from './screens';
import { TabShell } from './TabShell';

const Root = createNativeStackNavigator();

export function AppNavigation() {
  const { isRtl } = useLocale();
  const { scheme } = useTheme();
  const { background } = useSurface();
  const isOnboarded = useSetting('onboarded');
  const container = useNavigationContainerRef<ParamListBase>();

  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [scheme, background]);

  const bindIfReady = useCallback(() => {
    if (container.isReady()) bindNavigator(createNavigator(container));
  }, [container]);
  useEffect(bindIfReady, [bindIfReady]);
  useEffect(() => () => bindNavigator(null), []);

  return (
    <NavigationContainer
      ref={container}
      linking={LINKING}
      theme={theme}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      onReady={bindIfReady}
    >
      <Root.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        {isOnboarded && <Root.Screen name="tabs" component={TabShell} />}
        <Root.Screen
          name="/onboarding"
          navigationKey={String(isOnboarded)}
          getComponent={SCREENS['/onboarding']}
        />
      </Root.Navigator>
    </NavigationContainer>
  );
}
