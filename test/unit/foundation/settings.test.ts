import { useDialogs } from '../../../src/store/dialogStore';
import { loadSettings, saveSettings, useSettings } from '../../../src/store/settingsStore';
import { memoryKeyValue } from '../../fakes/memoryKeyValue';

const device = { preferences: () => ({ language: 'en', hourCycle: 24 }) };
const dialogs = () => useDialogs.getState().waiting;

beforeEach(() => useDialogs.setState({ waiting: [] }));

test('a damaged setting gives its default, is reported, and costs no other', async () => {
  const keyValue = memoryKeyValue({
    'munis.setting.method': '99',
    'munis.setting.place': '{"lat',
    'munis.setting.theme': '"dark"',
  });
  await loadSettings({ keyValue, device });
  expect(useSettings.getState()).toMatchObject({ method: 0, place: null, theme: 'dark' });
  expect(dialogs().map(({ title }) => title)).toEqual(['Some settings were unreadable']);

  dialogs()[0].answer(true);
  await new Promise(setImmediate);
  expect(keyValue.items.get('munis.damaged.place')).toBe('{"lat');
});

test('a change that cannot be stored is taken back and reported', async () => {
  const keyValue = memoryKeyValue();
  await loadSettings({ keyValue, device });
  await saveSettings({ hijriOffset: 1 });
  keyValue.multiSet = () => Promise.reject(new Error('full'));
  expect(
    await Promise.all([saveSettings({ hijriOffset: 2 }), saveSettings({ hijriOffset: -1 })]),
  ).toEqual([false, false]);
  expect(useSettings.getState().hijriOffset).toBe(1);
  expect(dialogs().map(({ title }) => title)).toEqual(['Not saved']);
});

test('settings of a newer version are not opened', async () => {
  const keyValue = memoryKeyValue({ 'munis.settings.version': '2' });
  await expect(loadSettings({ keyValue, device })).rejects.toMatchObject({
    reason: 'storageNewer',
  });
});
