import { useMemo } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { Directed } from '../components/atoms/Directed';
import { LocaleContext } from '../hooks/useLocale';
import { localeFor } from '../i18n/locale';
import { useSetting, useSettings } from '../store/settingsStore';
import { WIDTH } from '../theme/metrics';
import { PALETTES } from '../theme/palettes';
import { ThemeContext } from '../theme/useTheme';
import { clamp } from '../utils/numbers';

const LEAST_ROOMY_WIDTH = 270;
const LEAST_ROOMY_HEIGHT = 520;

/** Turns the settings and the window into the theme, the language and the direction. */
export function Appearance({ children }: { children: React.ReactNode }) {
  const locale = useSettings(localeFor);
  const chosen = useSetting('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, height, fontScale } = useWindowDimensions();

  const scheme = chosen === 'system' ? system : chosen;
  const textScale = clamp((fontScale * useSetting('textSize')) / 100, 1, 2);
  const isWide = width >= WIDTH.wide * Math.max(1, textScale * 0.8);
  const isCramped = width / textScale < LEAST_ROOMY_WIDTH;
  const isLow = height < LEAST_ROOMY_HEIGHT && width > LEAST_ROOMY_HEIGHT;
  const theme = useMemo(
    () => ({ ...PALETTES[scheme], scheme, textScale, isWide, isCramped, isLow }),
    [scheme, textScale, isWide, isCramped, isLow],
  );

  return (
    <LocaleContext value={locale}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <Directed
          testID="app"
          language={locale.language}
          style={{ flex: 1, backgroundColor: theme.surfaces.page.background }}
        >
          {children}
        </Directed>
      </ThemeContext>
    </LocaleContext>
  );
}
