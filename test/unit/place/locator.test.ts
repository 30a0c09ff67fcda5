import { steeredLocator } from '../../../dev/standIns/locator';
import { browserLocator } from '../../../src/services/browser/browserLocator';
import { phoneLocator } from '../../../src/services/phone/phoneLocator';

/** As the real ones do, it waits for ever for a fix unless it is given a timeout. */
const geolocationIn = state => ({
  getCurrentPosition(onFix, onError, options) {
    if (state === 'granted')
      onFix({ coords: { latitude: 30.04, longitude: 31.24, altitude: null } });
    else if (state !== 'noSignal') onError({ code: { denied: 1, switchedOff: 2 }[state] });
    else if (options?.timeout) onError({ code: 3 });
  },
});

const onPhone = system => state =>
  phoneLocator({
    system,
    permissions: {
      request: async () => (system === 'ios' || state === 'denied' ? 'never_ask_again' : 'granted'),
    },
    geolocation: {
      ...geolocationIn(state),
      async requestAuthorization() {
        if (system !== 'ios') throw 'requestAuthorization is only for iOS';
        return { denied: 'restricted', switchedOff: 'disabled' }[state] ?? 'granted';
      },
    },
  });

describe.each([
  ['iOS', onPhone('ios')],
  ['Android', onPhone('android')],
  ['a browser', state => browserLocator(geolocationIn(state))],
  [
    'the stand-in',
    state =>
      steeredLocator(
        () => (['granted', 'denied'].includes(state) ? state : 'unavailable'),
        () => '30.04, 31.24',
      ),
  ],
])('the locator of %s', (_, locatorWhen) => {
  test.each([
    ['granted', { lat: 30.04, lng: 31.24 }],
    ['denied', 'denied'],
    ['switchedOff', 'unavailable'],
    ['noSignal', 'unavailable'],
  ])('%s gives %j', async (state, expected) => {
    expect(await locatorWhen(state).locate()).toEqual(expected);
  });
});
