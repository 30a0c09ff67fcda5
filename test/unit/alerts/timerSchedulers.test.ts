import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { loggingScheduler } from '../../../dev/standIns/scheduler';
import { browserScheduler } from '../../../src/services/browser/browserScheduler';
import { alertIn, driven, schedulerContract } from '../../support/schedulerContract';

/** The worker's own script, between a page's `navigator.serviceWorker` and its notifications. */
function withWorker(shown) {
  const [handlers, opened] = [{}, []];
  const addEventListener = (type, handler) => (handlers[type] = handler);
  const windows = [{ focus: jest.fn(), postMessage: data => handlers.message({ data }) }];
  const clients = { matchAll: async () => windows, openWindow: path => opened.push(path) };
  runInNewContext(readFileSync('public/alert-taps.js', 'utf8'), {
    self: { addEventListener, clients },
  });
  function showNotification(title, { data }) {
    const fire = type => () =>
      new Promise(waitUntil => handlers[type]({ notification: { data, close() {} }, waitUntil }));
    shown.push({ title, onclick: fire('notificationclick'), close: fire('notificationclose') });
  }
  const serviceWorker = { addEventListener, ready: Promise.resolve({ showNotification }) };
  return { serviceWorker, windows, opened };
}

function inBrowser({ isPhone = false } = {}) {
  const shown = [];
  const played = [];
  class Notification {
    static permission = 'default';
    static requestPermission = async () => (Notification.permission = 'granted');
    constructor(title) {
      if (isPhone) throw new TypeError('Illegal constructor');
      shown.push(Object.assign(this, { title }));
    }
    close() {
      this.onclose();
    }
  }
  function Audio(url) {
    this.play = async () => played.push(url);
  }
  const { serviceWorker, ...worker } = withWorker(shown);
  return {
    ...worker,
    scheduler: browserScheduler(
      { Notification, Audio, navigator: { serviceWorker }, focus() {} },
      { url: async file => file },
    ),
    tap: () => shown.at(-1).onclick(),
    dismiss: () => shown.at(-1).close(),
    titles: () => shown.map(({ title }) => title),
    played,
  };
}

describe('in a browser', () => {
  schedulerContract(inBrowser);

  test.each([false, true])('it notifies and sounds the tone (on a phone: %s)', async isPhone => {
    const { schedule, pass, titles, played } = driven(inBrowser({ isPhone }));
    await schedule(
      alertIn(1, 'silent', { sound: 'silent' }),
      alertIn(1, 'played by the app', { inFull: 'asr' }),
      alertIn(1, 'no recording'),
    );
    await pass(1);
    expect(titles()).toEqual(['silent', 'played by the app', 'no recording']);
    expect(played).toEqual(['tone.wav']);
  });

  test('one without notifications says so', async () => {
    expect(await browserScheduler({}, {}).obstacles()).toEqual(['unsupported']);
  });
});

describe('in a phone’s browser', () => {
  schedulerContract(() => inBrowser({ isPhone: true }));

  test('a tap brings the app forward, or opens the alert’s screen once it is closed', async () => {
    const { schedule, pass, tap, windows, opened } = driven(inBrowser({ isPhone: true }));
    await schedule(alertIn(1, 'evening', { kind: 'evening' }));
    await pass(1);
    await tap();
    expect(windows.pop().focus).toHaveBeenCalled();
    await tap();
    expect(opened).toEqual(['/azkar/evening']);
  });
});

describe('the dev stand-in', () => {
  schedulerContract(() => {
    const exposed = {};
    const panel = {
      choice: () => () => 'grants when asked',
      button() {},
      log: () => () => {},
      expose: (_, handle) => Object.assign(exposed, handle),
    };
    return { scheduler: loggingScheduler(panel, { now: () => Date.now() }), ...exposed };
  });
});
