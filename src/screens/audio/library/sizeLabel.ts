import type { Locale } from '../../../i18n/locale';

export function sizeLabel({ t }: Locale, bytes: number): string {
  if (bytes < 999_500) return t('audio.sizes.kB', { value: Math.round(bytes / 1e3) });
  const [unit, tenth] = bytes < 999_950_000 ? (['MB', 1e5] as const) : (['GB', 1e8] as const);
  return t(`audio.sizes.${unit}`, { value: Math.round(bytes / tenth) / 10 });
}
