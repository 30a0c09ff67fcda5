import type Clipboard from '@react-native-clipboard/clipboard';
import type * as KeepAwake from 'expo-keep-awake';
import type * as Localization from 'expo-localization';
import type { AccessibilityInfo, Appearance } from 'react-native';
import type BootSplash from 'react-native-bootsplash';
import type { Device } from '../device';

type Libraries = {
  accessibility: Pick<typeof AccessibilityInfo, 'announceForAccessibility'>;
  appearance: Pick<typeof Appearance, 'setColorScheme'>;
  clipboard: Pick<typeof Clipboard, 'setString'>;
  keepAwake: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;
  localization: Pick<typeof Localization, 'getCalendars' | 'getLocales'>;
  splash: Pick<typeof BootSplash, 'hide'>;
  reload: () => Promise<void>;
};

export function phoneDevice({
  accessibility,
  appearance,
  clipboard,
  keepAwake,
  localization,
  splash,
  reload,
}: Libraries): Device {
  let holds = 0;
  return {
    preferences: () => ({
      language: localization.getLocales()[0].languageCode === 'ar' ? 'ar' : 'en',
      hourCycle: localization.getCalendars()[0].uses24hourClock ? 24 : 12,
    }),
    follow: ({ theme }) => appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    announce: text => accessibility.announceForAccessibility(text),
    copy: async text => clipboard.setString(text),
    keepAwake() {
      const tag = `munis-${holds++}`;
      // Android rejects both calls while there is no activity, and then no screen is on.
      keepAwake.activateKeepAwakeAsync(tag).catch(() => {});
      return () => void keepAwake.deactivateKeepAwake(tag).catch(() => {});
    },
    hideSplash: () => void splash.hide({ fade: true }),
    restart: () => void reload(),
  };
}
