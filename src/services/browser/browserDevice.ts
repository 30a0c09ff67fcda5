import type { Language } from '../../features/values';
import { everydayFonts } from '../../theme/textVariants';
import type { Device, Haptics } from '../device';
import { announce } from './announce';

function keepAwake(): () => void {
  let lock: Promise<WakeLockSentinel | null> | undefined;
  // The browser drops the lock whenever the tab is hidden, and may refuse it on low battery.
  const hold = () => {
    if (!document.hidden) lock = navigator.wakeLock?.request().catch(() => null);
  };
  hold();
  document.addEventListener('visibilitychange', hold);
  return () => {
    document.removeEventListener('visibilitychange', hold);
    void lock?.then(held => held?.release());
  };
}

const browserLanguage = (): Language => (navigator.language.startsWith('ar') ? 'ar' : 'en');

/** Left alone, the browser asks for a font only after it has laid the screen out without it. */
export function askForFonts(language = browserLanguage()): void {
  void Promise.allSettled(
    everydayFonts(language).map(font => document.fonts.load(`1em "${font}"`)),
  );
}

export const browserDevice: Device = {
  preferences: () => ({
    language: browserLanguage(),
    hourCycle: new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions().hour12 ? 12 : 24,
  }),
  follow({ language, theme }) {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    askForFonts(language);
  },
  announce,
  copy: text => navigator.clipboard.writeText(text),
  keepAwake,
  hideSplash: () => document.getElementById('splash')?.remove(),
  restart: () => location.reload(),
};

const VIBRATIONS = { light: [10], strong: [80], success: [30, 60, 30] };

export const browserHaptics: Haptics = {
  pulse: grade => void navigator.vibrate?.(VIBRATIONS[grade]),
};
