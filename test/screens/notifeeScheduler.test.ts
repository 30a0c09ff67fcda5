import { NativeModules, Platform } from 'react-native';
import { notifeeScheduler } from '../../src/services/phone/notifeeScheduler';
import { EVENTS, library, phone } from '../fakes/notifeeNative';
import { alertIn, driven, schedulerContract } from '../support/schedulerContract';

const isAndroid = Platform.OS === 'android';
const openAppSettings = jest.fn(async () => {});

const launch = () => ({
  scheduler: notifeeScheduler(library, { isAndroid, openAppSettings }),
  ring: phone.ringAlarms,
  tap: () => phone.send(EVENTS.press, phone.displayed.at(-1)),
  dismiss: () => phone.send(EVENTS.dismissed, phone.displayed.at(-1)),
});

async function storedForEachSound() {
  await driven(launch()).schedule(
    alertIn(5, 'asr', { inFull: 'asr' }),
    alertIn(6, 'salawat', { kind: 'salawat', sound: 'tone' }),
    alertIn(7, 'maghrib', { sound: 'silent' }),
  );
  return [...phone.stored.values()];
}

beforeEach(phone.reset);
schedulerContract(launch);

test('a refusal is told from not having asked, and leads to the system’s settings', async () => {
  const { scheduler } = launch();
  phone.grants = false;
  await scheduler.askPermission();
  expect(await scheduler.obstacles()).toEqual(['refused']);
  await scheduler.openSettings('refused');
  const { openNotificationSettings } = NativeModules.NotifeeApiModule;
  expect(isAndroid ? openNotificationSettings : openAppSettings).toHaveBeenCalled();
});

if (isAndroid) {
  test('each sound has its channel, and the adhan is an alarm clock', async () => {
    const found = (await storedForEachSound()).map(({ notification: { android }, trigger }) => [
      phone.channels.get(android.channelId).sound,
      library.AlarmType[trigger.alarmManager.type],
      android.pressAction.id,
    ]);
    expect(found).toEqual([
      ['adhan', 'SET_ALARM_CLOCK', 'default'],
      ['tone', 'SET_EXACT_AND_ALLOW_WHILE_IDLE', 'default'],
      [undefined, 'SET_ALARM_CLOCK', 'default'],
    ]);
  });

  test('without exact alarms alerts still come, and turn exact once allowed', async () => {
    const { scheduler, schedule, pass, heard } = driven(launch());
    Object.assign(phone, { authorization: 1, exactAlarms: 0 });
    expect(await scheduler.obstacles()).toEqual(['inexact']);
    const later = alertIn(90, 'maghrib');
    await schedule(alertIn(1, 'asr'), later);
    await pass(20);
    expect(heard()).toEqual(['asr']);

    await scheduler.openSettings('inexact');
    expect(NativeModules.NotifeeApiModule.openAlarmPermissionSettings).toHaveBeenCalled();
    phone.exactAlarms = 1;
    await schedule(later);
    const [{ trigger }] = phone.stored.values();
    expect(trigger.alarmManager.type).toBe(library.AlarmType.SET_ALARM_CLOCK);
  });

  test('a channel that the user turned off is reported', async () => {
    await storedForEachSound();
    phone.authorization = 1;
    phone.channels.get('adhan-v1').blocked = true;
    expect(await launch().scheduler.obstacles()).toEqual(['muted']);
  });

  test('alarms that a force-stop cleared are set again, though still listed', async () => {
    const { schedule, pass, heard } = driven(launch());
    const alert = alertIn(5, 'asr');
    await schedule(alert);
    phone.stored.forEach(entry => (entry.isArmed = false));
    await schedule(alert);
    await pass(5);
    expect(heard()).toEqual(['asr']);
  });

  test.each([true, false])(
    'the notification gives way only to an open app (%s)',
    async isAppOpen => {
      const { schedule, pass, events } = driven(launch());
      const alert = alertIn(1, 'asr', { inFull: 'asr' });
      await schedule(alert);
      phone.isInForeground = isAppOpen;
      await pass(1);
      expect(events).toEqual([{ type: 'delivered', alert, isAppOpen }]);
      expect(phone.displayed).toHaveLength(isAppOpen ? 0 : 1);
    },
  );

  test('what a restart delivers hours late is taken off the screen', async () => {
    await storedForEachSound();
    phone.isInForeground = false;
    await driven(launch()).pass(300);
    expect([phone.stored.size, phone.displayed.length]).toEqual([0, 0]);
  });

  test('alerts that nobody clears never fill Android’s limit', async () => {
    const { schedule, pass } = driven(launch());
    Object.assign(phone, { isInForeground: false, displayed: [{ id: '1', title: 'the player' }] });
    await schedule(alertIn(1, 'fasting:1', { kind: 'fasting' }));
    await pass(1);
    for (let count = 1; count <= 30; count++) {
      await schedule(alertIn(200, `adhan:${count}`));
      await pass(200);
    }
    expect(phone.displayed.map(({ title }) => title)).toEqual([
      'the player',
      'fasting:1',
      'adhan:30',
    ]);
  });

  test('a silent alert does not fall back on Android 7’s own sound', async () => {
    const [, , { notification }] = await storedForEachSound();
    expect(notification.android.sound).toBeUndefined();
    expect(notification.android.defaults).toEqual([library.AndroidDefaults.LIGHTS]);
  });

  test('the tap that launched the app is passed on', async () => {
    [{ notification: phone.launchedBy }] = await storedForEachSound();
    const { pass, events } = driven(launch());
    await pass(0);
    expect(events).toMatchObject([{ type: 'tapped', alert: { id: 'asr' } }]);
  });
} else {
  test('sounds are named with their extension, and prayers get through a Focus', async () => {
    const found = (await storedForEachSound()).map(({ notification: { ios } }) => [
      ios.sound,
      ios.interruptionLevel,
      ios.foregroundPresentationOptions.sound,
    ]);
    expect(found).toEqual([
      ['adhan.wav', 'timeSensitive', false],
      ['tone.wav', 'active', true],
      [undefined, 'timeSensitive', true],
    ]);
  });
}
