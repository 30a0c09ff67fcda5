import { REFLECTION_LIMITS, type Reflection } from './reflection';
import { withThemes } from './themes';

export type Written = Omit<Reflection, 'updatedAt'>;

/** A theme that is typed and not yet added is stored too, so that leaving does not lose it. */
export type Draft = Written & { typedTheme: string };

export const writtenOf = ({ typedTheme, ...written }: Draft, known: string[]): Written => ({
  ...written,
  themes: withThemes(written.themes, typedTheme, known),
});

export const isBlank = ({ text, themes }: Written): boolean => !text.trim() && themes.length === 0;

/** The limit that it passes, if any. */
export function limitPassed({ text, themes }: Written): keyof typeof REFLECTION_LIMITS | null {
  if (text.length > REFLECTION_LIMITS.text) return 'text';
  if (themes.length > REFLECTION_LIMITS.themes) return 'themes';
  return themes.some(theme => theme.length > REFLECTION_LIMITS.theme) ? 'theme' : null;
}
