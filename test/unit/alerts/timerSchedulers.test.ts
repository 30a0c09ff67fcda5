import { loggingScheduler } from '../../../dev/standIns/scheduler';
import { browserScheduler } from '../../../src/services/browser/browserScheduler';
import { alertIn, driven, schedulerContract } from '../../support/schedulerContract';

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
  const worker = { showNotification: async title => shown.push({ title }) };
  const navigator = { serviceWorker: { ready: Promise.resolve(worker) } };
  return {
    scheduler: browserScheduler(
      { Notification, Audio, navigator, focus() {} },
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
