import { MINUTE_MS } from '../../src/features/time';

const SOUND_NAMES = { adhan: 'Adhan', tone: 'Tone', silent: 'Silent' };

export const alertIn = (minutes, id, more = {}) => ({
  id,
  kind: 'adhan',
  at: Date.now() + minutes * MINUTE_MS,
  title: id,
  body: 'London',
  sound: 'adhan',
  ...more,
});

/** Starts a scheduler on fake timers. `pass` jumps the clock, as a sleep does, and wakes it. */
export function driven({ scheduler, ring = async () => {}, ...controls }) {
  const events = [];
  scheduler.listen(async event => void events.push(event));
  return {
    ...controls,
    scheduler,
    events,
    schedule: (...alerts) => scheduler.schedule(alerts, SOUND_NAMES),
    heard: () => events.filter(({ type }) => type === 'delivered').map(({ alert }) => alert.id),
    async pass(minutes) {
      jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
      await jest.advanceTimersByTimeAsync(100);
      await ring();
      await jest.advanceTimersByTimeAsync(1000);
    },
  };
}

/** What every `Scheduler` must do. `create` gives one that has not been asked for permission. */
export function schedulerContract(create) {
  beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 7, 12) }));
  afterEach(() => jest.useRealTimers());

  test('it needs asking once', async () => {
    const { scheduler } = create();
    expect(await scheduler.obstacles()).toEqual(['unasked']);
    await scheduler.askPermission();
    expect(await scheduler.obstacles()).toEqual([]);
  });

  test('a full schedule made ten times delivers each alert once', async () => {
    const { scheduler, schedule, pass, heard, events } = driven(create());
    const alerts = Array.from({ length: scheduler.limit }, (_, at) => alertIn(5, `a${at}`));
    for (let round = 0; round < 10; round++) await schedule(...alerts);
    await pass(4);
    expect(events).toEqual([]);
    await pass(1);
    expect(heard()).toEqual(alerts.map(({ id }) => id));
  });

  test('a new schedule replaces the old, and cancelling does not undo the next', async () => {
    const { scheduler, schedule, pass, heard } = driven(create());
    await schedule(alertIn(1, 'cancelled'));
    await scheduler.cancelAll();
    await schedule(alertIn(1, 'dropped'), alertIn(1, 'moved'));
    await schedule(alertIn(-1, 'past'), alertIn(3, 'moved'));
    await pass(2);
    expect(heard()).toEqual([]);
    await pass(1);
    expect(heard()).toEqual(['moved']);
  });

  test.each([-500, 500])('a refresh %i ms from an alert’s time does not lose it', async off => {
    const { schedule, pass, heard } = driven(create());
    const alerts = [alertIn(1, 'asr'), alertIn(90, 'maghrib')];
    await schedule(...alerts);
    jest.setSystemTime(alerts[0].at + off);
    await schedule(...alerts.filter(({ at }) => at > Date.now()));
    await pass(1);
    expect(heard()).toEqual(['asr']);
  });

  test('alerts that were slept through are not delivered late', async () => {
    const { schedule, pass, events } = driven(create());
    await schedule(alertIn(1, 'asr'));
    await pass(120);
    expect(events).toEqual([{ type: 'outdated' }]);
  });

  test('a tap and a dismissal give the alert back', async () => {
    const { schedule, pass, events, tap, dismiss } = driven(create());
    const alert = alertIn(1, 'morning', { kind: 'morning', sound: 'tone' });
    await schedule(alert);
    await pass(1);
    await dismiss();
    expect(events.at(-1)).toEqual({ type: 'dismissed', alert });
    await tap();
    expect(events.at(-1)).toEqual({ type: 'tapped', alert });
  });
}
