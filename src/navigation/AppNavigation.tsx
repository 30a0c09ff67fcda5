import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { useLocale } from '../hooks/useLocale';
import { OnboardingFlow } from '../screens/onboarding/OnboardingFlow';
import { bindNavigator } from '../store/navigator';
import { useSetting } from '../store/settingsStore';
import { useSurface, useTheme } from '../theme/useTheme';
import { createNavigator } from './createNavigator';
import { LINKING } from './linking';
import { TabShell } from './TabShell';

const Root = createNativeStackNavigator();

export function AppNavigation() {
  const { t, isRtl } = useLocale();
  const { scheme } = useTheme();
  const { background } = useSurface();
  const isOnboarded = useSetting('onboarded');
  const container = useNavigationContainerRef<ParamListBase>();

  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [scheme, background]);

  useEffect(() => () => bindNavigator(null), []);

  return (
    <NavigationContainer
      ref={container}
      linking={LINKING}
      theme={theme}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => bindNavigator(createNavigator(container))}
    >
      <Root.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        {isOnboarded && <Root.Screen name="tabs" component={TabShell} />}
        <Root.Screen
          name="/onboarding"
          navigationKey={String(isOnboarded)}
          getComponent={() => OnboardingFlow}
        />
      </Root.Navigator>
    </NavigationContainer>
  );
}
