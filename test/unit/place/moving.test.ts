import { ONBOARDED_IN_LONDON } from '../../../dev/seeds/london';
import { hasTravelled, settingsOnMoving } from '../../../src/features/place/moving';
import { INITIAL_SETTINGS } from '../../../src/features/settings';
import { changePlace } from '../../../src/store/changePlace';
import { loadSettings, saveSettings, useSettings } from '../../../src/store/settingsStore';
import { testServices } from '../../support/testServices';

const placeIn = country => ({ ...ONBOARDED_IN_LONDON.place, country });
const inPakistan = {
  ...INITIAL_SETTINGS,
  onboarded: true,
  place: placeIn('PK'),
  method: 2,
  asrSchool: 'hanafi',
};

test('a first place suggests the method and the school', () => {
  expect(settingsOnMoving(INITIAL_SETTINGS, placeIn('PK'))).toMatchObject({
    method: 2,
    asrSchool: 'hanafi',
  });
});

test('a traveller takes the country’s method and keeps their school', () => {
  expect(settingsOnMoving(inPakistan, placeIn('SA'))).toMatchObject({
    method: 3,
    asrSchool: 'hanafi',
  });
});

test('a method of the user’s own choosing goes with them', () => {
  expect(settingsOnMoving({ ...inPakistan, method: 22 }, placeIn('SA')).method).toBe(22);
});

test('a chosen method outlasts a visit to the country whose usual one it is', async () => {
  const services = testServices();
  await loadSettings(services);
  await saveSettings({ ...ONBOARDED_IN_LONDON, method: 2 });
  const methods = [];
  for (const country of ['PK', 'SA', 'GB']) {
    await changePlace(services, placeIn(country));
    methods.push(useSettings.getState().method);
  }
  expect(methods).toEqual([2, 3, 2]);

  await saveSettings({ method: 14 });
  await changePlace(services, placeIn('GB'));
  expect(useSettings.getState().method).toBe(14);
});

test.each([
  ['Europe/London', 'Asia/Riyadh', true],
  ['Europe/London', 'Europe/Lisbon', true],
  ['Asia/Riyadh', 'Asia/Riyadh', false],
  ['Asia/Riyadh', 'Europe/London', false],
  [null, 'Asia/Riyadh', false],
])('for London, a phone going from %s to %s is a journey: %s', (lastPhoneZone, zone, expected) => {
  expect(hasTravelled({ ...ONBOARDED_IN_LONDON, lastPhoneZone }, zone)).toBe(expected);
});
