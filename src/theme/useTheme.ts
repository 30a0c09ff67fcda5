import { createContext, useContext } from 'react';
import { PALETTES, type Palette, type Scheme, type Surface, type Tone } from './palettes';

type Theme = Palette & {
  scheme: Scheme;
  /** The system's text size times the app's own, from 1 to 2. */
  textScale: number;
  /** The window is a tablet's or a desktop's. */
  isWide: boolean;
  /** Text is so large for the window that what stands side by side should stack. */
  isCramped: boolean;
  /** The window is a phone's on its side, with little height to spare. */
  isLow: boolean;
};

export const ThemeContext = createContext<Theme>({
  ...PALETTES.light,
  scheme: 'light',
  textScale: 1,
  isWide: false,
  isCramped: false,
  isLow: false,
});

export const ToneContext = createContext<Tone>('page');

export const useTheme = () => useContext(ThemeContext);

/** The colours of `tone`, or of the surface that the caller lies on. */
export function useSurface(tone?: Tone): Surface {
  const around = useContext(ToneContext);
  return useTheme().surfaces[tone ?? around];
}
