import { useMemo } from 'react';
import { StatusBar, View } from 'react-native';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { usePaper } from '../../hooks/usePaper';
import { ThemeContext, useTheme } from '../../theme/useTheme';

/** What both reading modes stand in: the chosen paper, and a screen that stays awake. */
export function ReadingRoom({ children }: { children: React.ReactNode }) {
  const around = useTheme();
  const paper = usePaper();
  const isInFront = useIsInFront();
  const theme = useMemo(() => ({ ...around, ...paper }), [around, paper]);

  useKeepAwake();

  return (
    <ThemeContext value={theme}>
      {isInFront && (
        <StatusBar barStyle={paper.scheme === 'dark' ? 'light-content' : 'dark-content'} />
      )}
      <View testID="paper" style={{ flex: 1, backgroundColor: theme.surfaces.page.background }}>
        {children}
      </View>
    </ThemeContext>
  );
}
