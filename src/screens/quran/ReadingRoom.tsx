import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { StatusBar, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../store/settingsStore';
import { PAPERS } from '../../theme/papers';
import { ThemeContext, useTheme } from '../../theme/useTheme';

/** What both reading modes stand in: the chosen paper, and a screen that stays awake. */
export function ReadingRoom({ children }: { children: React.ReactNode }) {
  const { device } = useServices();
  const around = useTheme();
  const chosen = useSetting('paper');
  const isFocused = useIsFocused();
  const paper = chosen !== 'theme' ? chosen : around.scheme === 'dark' ? 'night' : 'cream';
  const theme = useMemo(() => ({ ...around, ...PAPERS[paper] }), [around, paper]);

  useFocusEffect(useCallback(() => device.keepAwake(), [device]));

  return (
    <ThemeContext value={theme}>
      {isFocused && <StatusBar barStyle={paper === 'night' ? 'light-content' : 'dark-content'} />}
      <View testID="paper" style={{ flex: 1, backgroundColor: theme.surfaces.page.background }}>
        {children}
      </View>
    </ThemeContext>
  );
}
