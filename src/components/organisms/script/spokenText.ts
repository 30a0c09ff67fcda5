import { Platform } from 'react-native';

/** Props that give drawn Arabic to a screen reader. Browsers read a label only beside a role. */
export const spokenText = (text: string) =>
  ({
    accessible: true,
    role: Platform.OS === 'web' ? 'img' : undefined,
    'aria-label': text,
    accessibilityLanguage: 'ar',
    lang: 'ar',
  }) as const;

/** A verse is spoken in Arabic whatever the app's language is, and so is its number. */
export const withVerseNumber = (text: string, ayah: number) => `${text}، الآية ${ayah}`;
