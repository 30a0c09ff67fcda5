import { ALERT_PATHS } from '../../features/alerts/alert';
import { ALERT_SETTINGS } from '../../features/alerts/settings';
import type { SettingName } from '../../features/settings';
import { onForeground } from '../../services/appState';
import type { Clock } from '../../services/clock';
import { adhanFile } from '../../services/content/sounds';
import type { AlertEvent } from '../../services/scheduler';
import type { Services } from '../../services/services';
import { alertsOutdated } from '../../store/alertStatusStore';
import { playSoundFile, stopSoundTitled } from '../../store/audio/adhan';
import { openPath } from '../../store/navigator';
import { refreshAlerts } from '../../store/refreshAlerts';
import { useSettings } from '../../store/settingsStore';
import { onTimetableChange } from '../../store/timetable';
import { loadedOnce } from '../../utils/async';
import { allOf, type Unsubscribe } from '../../utils/signal';
import { boot } from '../boot';

const CLOCK_CHECK_MS = 2000;

/** What the alerts and their words depend on, besides the prayer times. */
const WATCHED: SettingName[] = [
  ...(Object.keys(ALERT_SETTINGS) as SettingName[]),
  'hijriOffset',
  'place',
  'language',
  'digits',
  'hourCycle',
];

async function answer(services: Services, event: AlertEvent) {
  if (event.type === 'tapped') return openPath(ALERT_PATHS[event.alert.kind]);
  if (event.type === 'dismissed') return stopSoundTitled(event.alert.title);
  if (event.type === 'delivered' && event.isAppOpen && event.alert.inFull) {
    const file = adhanFile(services.content, event.alert.inFull);
    if (file) void playSoundFile(services.content, file, event.alert.title);
  }
  // If the settings cannot be read, what is pending is better than a plan made from the defaults.
  await boot(services).then(
    () => refreshAlerts(services),
    () => {},
  );
}

/** Calls back when the phone enters another zone, or its clock is set back. */
function onClockChange(clock: Clock, listener: () => void): Unsubscribe {
  let [time, zone] = [clock.now(), clock.zone()];
  const timer = setInterval(() => {
    if (clock.now() < time || clock.zone() !== zone) listener();
    [time, zone] = [clock.now(), clock.zone()];
  }, CLOCK_CHECK_MS);
  return () => clearInterval(timer);
}

const listenOnce = loadedOnce(async (services: Services) =>
  services.scheduler.listen(event => answer(services, event)),
);

/** Answers taps and deliveries, also when the system starts the app with no screen. */
export const registerAlertsBackground = (services: Services): void => void listenOnce(services);

export function startAlerts(services: Services): Unsubscribe {
  const refresh = () => void refreshAlerts(services);
  const stops = [
    onForeground(refresh),
    alertsOutdated.subscribe(refresh),
    onTimetableChange(refresh),
    onClockChange(services.clock, refresh),
    useSettings.subscribe((now, before) => {
      if (WATCHED.some(name => now[name] !== before[name])) refresh();
    }),
  ];
  registerAlertsBackground(services);
  refresh();
  return allOf(stops);
}
