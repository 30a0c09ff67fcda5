import type * as Notifee from '@notifee/react-native';
import * as v from 'valibot';
import {
  ALERT_SOUNDS,
  alertSchema,
  MOST_PENDING,
  STALE_AFTER_MS,
  type Alert,
  type AlertSound,
} from '../../features/alerts/alert';
import { MINUTE_MS } from '../../features/time';
import type { AlertListener, Obstacle, Scheduler } from '../scheduler';

type System = { isAndroid: boolean; openAppSettings: () => Promise<void> };

const MOST_ON_ANDROID = 50;
/** notifee throws on a time that has passed by the moment it looks at it. */
const ARMING_MARGIN_MS = 2000;
/** Android may hold an inexact alarm back for this long. */
const INEXACT_DELAY_MS = 60 * MINUTE_MS;
/** iOS reports a dismissal only for a notification that has a category. */
const CATEGORY = 'alert';

const storedSchema = v.pipe(v.string(), v.parseJson(), alertSchema);

/** A channel keeps its first sound for good, so a changed sound needs a new version here. */
const channelOf = (sound: AlertSound) => `${sound}-v1`;
const systemId = ({ id, at }: Alert) => `${id}@${at}`;
const dueTimeOf = (id: string) => Number(id.split('@')[1]);

export function notifeeScheduler(library: typeof Notifee, system: System): Scheduler {
  const { default: notifee, AlarmType, AuthorizationStatus, EventType } = library;
  let hasAsked = false;

  const isExact = async () =>
    (await notifee.getNotificationSettings()).android.alarm !==
    library.AndroidNotificationSetting.DISABLED;
  const allowedDelay = (exact: boolean) => (exact ? STALE_AFTER_MS : INEXACT_DELAY_MS);

  async function arm(alert: Alert, exact: boolean) {
    if (alert.at < Date.now() + ARMING_MARGIN_MS) return;
    const isAdhan = alert.kind === 'adhan' || alert.kind === 'test';
    const exactType = isAdhan
      ? AlarmType.SET_ALARM_CLOCK
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(
      {
        id: systemId(alert),
        title: alert.title,
        body: alert.body,
        data: { alert: JSON.stringify(alert) },
        android: {
          channelId: channelOf(alert.sound),
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          timestamp: alert.at,
          showTimestamp: true,
          // Android 7 has no channels, and takes these three from the notification.
          importance: library.AndroidImportance.HIGH,
          defaults: [library.AndroidDefaults.LIGHTS],
          ...(alert.sound !== 'silent' && { sound: alert.sound }),
        },
        ios: {
          categoryId: CATEGORY,
          interruptionLevel: isAdhan || alert.kind === 'before' ? 'timeSensitive' : 'active',
          foregroundPresentationOptions: { sound: !alert.inFull },
          ...(alert.sound !== 'silent' && { sound: `${alert.sound}.wav` }),
        },
      },
      {
        type: library.TriggerType.TIMESTAMP,
        timestamp: alert.at,
        // Without the permission, notifee accepts an exact alarm and never sets it.
        alarmManager: { type: exact ? exactType : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }

  /** Always by id: cancelling everything resolves early, and can erase what is scheduled next. */
  async function cancelWhere(isUnwanted: (id: string) => boolean) {
    const unwanted = (await notifee.getTriggerNotificationIds()).filter(isUnwanted);
    if (unwanted.length > 0) await notifee.cancelTriggerNotifications(unwanted);
  }

  /** Android drops an app's new notifications while 24 to 50 of its old ones are on the screen. */
  async function clearEarlier({ kind, at }: Alert) {
    const shown = (await notifee.getDisplayedNotifications()).map(({ id = '' }) => id);
    await notifee.cancelDisplayedNotifications(
      shown.filter(id => id.startsWith(kind) && dueTimeOf(id) < at),
    );
  }

  async function relay({ type, detail }: Notifee.Event, tell: AlertListener, isAppOpen: boolean) {
    if (type === EventType.APP_BLOCKED) return tell({ type: 'outdated' });
    const { success, output: alert } = v.safeParse(storedSchema, detail.notification?.data?.alert);
    if (!success) return;
    if (type === EventType.PRESS) return tell({ type: 'tapped', alert });
    if (type === EventType.DISMISSED) return tell({ type: 'dismissed', alert });
    if (type !== EventType.DELIVERED) return;

    const isStale = Date.now() - alert.at > allowedDelay(await isExact());
    // On Android, only removing the notification stops its sound.
    const givesWay = system.isAndroid && isAppOpen && alert.inFull;
    if (isStale || givesWay) await notifee.cancelDisplayedNotification(systemId(alert));
    await tell(isStale ? { type: 'outdated' } : { type: 'delivered', alert, isAppOpen });
    if (system.isAndroid) await clearEarlier(alert);
  }

  return {
    limit: system.isAndroid ? MOST_ON_ANDROID : MOST_PENDING,
    onlyWhileOpen: false,
    async obstacles() {
      const { authorizationStatus: status } = await notifee.getNotificationSettings();
      if (status === AuthorizationStatus.NOT_DETERMINED) return ['unasked'];
      // Android answers "denied" before the user has been asked, too.
      if (status === AuthorizationStatus.DENIED)
        return [system.isAndroid && !hasAsked ? 'unasked' : 'refused'];
      const found: Obstacle[] = [];
      if ((await notifee.getChannels()).some(channel => channel.blocked)) found.push('muted');
      if (!(await isExact())) found.push('inexact');
      return found;
    },
    async askPermission() {
      await notifee.requestPermission({ badge: false });
      hasAsked = true;
    },
    openSettings(obstacle) {
      if (obstacle === 'inexact') return notifee.openAlarmPermissionSettings();
      return system.isAndroid ? notifee.openNotificationSettings() : system.openAppSettings();
    },
    async schedule(alerts, soundNames) {
      await notifee.setNotificationCategories([{ id: CATEGORY }]);
      await notifee.createChannels(
        ALERT_SOUNDS.map(sound => ({
          id: channelOf(sound),
          name: soundNames[sound],
          importance: library.AndroidImportance.HIGH,
          ...(sound !== 'silent' && { sound }),
        })),
      );
      const exact = await isExact();
      const wanted = new Set(alerts.map(systemId));
      // One alert's delivery starts a refresh while another of the same minute is still on its way.
      const isOnItsWay = (id: string) =>
        dueTimeOf(id) <= Date.now() && Date.now() - dueTimeOf(id) <= allowedDelay(exact);
      await cancelWhere(id => !wanted.has(id) && !isOnItsWay(id));
      // A listed id proves nothing: a force-stop clears alarms, and iOS shifts them with the zone.
      for (const alert of alerts) await arm(alert, exact);
    },
    cancelAll: () => cancelWhere(() => true),
    listen(tell) {
      notifee.onBackgroundEvent(event => relay(event, tell, false));
      notifee.onForegroundEvent(event => void relay(event, tell, true));
      // iOS reports the tap that launched the app as an ordinary event.
      if (!system.isAndroid) return;
      notifee
        .getInitialNotification()
        .then(detail => detail && relay({ type: EventType.PRESS, detail }, tell, true))
        .catch(() => {});
    },
  };
}
