import { SHORTCUTS } from '../../features/shortcuts';
import type { Services } from '../../services/services';
import { openPath } from '../../store/navigator';
import { currentLocale, useSettings } from '../../store/settingsStore';
import type { Unsubscribe } from '../../utils/signal';

/** Keeps what the system draws for the app in its language and theme, and opens its shortcuts. */
export function startShell({ device, shortcuts }: Services): Unsubscribe {
  function follow() {
    const { t } = currentLocale();
    device.follow(useSettings.getState());
    shortcuts?.offer(SHORTCUTS.map(name => ({ name, title: t(`shell.${name}`) })));
  }
  follow();
  const stopFollowing = useSettings.subscribe((now, before) => {
    if (now.language !== before.language || now.theme !== before.theme) follow();
  });
  const stopListening = shortcuts?.onChosen(name => openPath(`/${name}`));
  return () => {
    stopFollowing();
    stopListening?.();
  };
}
