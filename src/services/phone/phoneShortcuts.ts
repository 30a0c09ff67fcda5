import type { DeviceEventEmitter } from 'react-native';
import type QuickActions from 'react-native-quick-actions';
import { SHORTCUTS } from '../../features/shortcuts';
import type { Shortcuts } from '../shortcuts';

export const phoneShortcuts = (
  library: Pick<typeof QuickActions, 'setShortcutItems' | 'popInitialAction'>,
  events: Pick<typeof DeviceEventEmitter, 'addListener'>,
): Shortcuts => ({
  offer: items =>
    library.setShortcutItems(
      // Android reads `userInfo.url` without checking that it is there.
      items.map(({ name, title }) => ({
        type: name,
        title,
        icon: `shortcut_${name}`,
        userInfo: { url: `munis://${name}` },
      })),
    ),
  onChosen(listener) {
    function tell(item: { type: string } | null) {
      const name = SHORTCUTS.find(known => known === item?.type);
      if (name) listener(name);
    }
    const subscription = events.addListener('quickActionShortcut', tell);
    // If the launch cannot be read, the app opens on Today.
    library.popInitialAction().then(tell, () => {});
    return () => subscription.remove();
  },
});
