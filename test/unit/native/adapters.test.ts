import { EventEmitter } from 'node:events';
import { startShell } from '../../../src/app/tasks/shell';
import { phoneContent } from '../../../src/services/phone/phoneContent';
import { phoneDevice } from '../../../src/services/phone/phoneDevice';
import { phoneFiles } from '../../../src/services/phone/phoneFiles';
import { phoneHaptics } from '../../../src/services/phone/phoneHaptics';
import { phoneShortcuts } from '../../../src/services/phone/phoneShortcuts';
import { bindNavigator } from '../../../src/store/navigator';
import { useSettings } from '../../../src/store/settingsStore';

const settle = () => new Promise(setImmediate);

describe('files', () => {
  const dismissed = () => Promise.reject({ code: 'OPERATION_CANCELED' });

  function setUp(picker, picked = Buffer.from('')) {
    const disk = new Map([['/my cache/picked', picked]]);
    const fs = {
      CachesDirectoryPath: '/my cache',
      // As text, the library throws at the first byte that is not UTF-8.
      readFile: async (path, encoding) =>
        encoding === 'base64'
          ? disk.get(path).toString('base64')
          : new TextDecoder('utf-8', { fatal: true }).decode(disk.get(path)),
      writeFile: async (path, text) => void disk.set(path, text),
      unlink: async path => disk.delete(path) || Promise.reject(new Error('File does not exist')),
    };
    return { disk, files: phoneFiles(picker, fs, Buffer) };
  }

  test('dismissing a picker is no fault', async () => {
    const { files, disk } = setUp({ pick: dismissed, saveDocuments: dismissed });
    expect(await files.pick()).toBeNull();
    expect(await files.save({ name: 'a.json', type: 'application/json', text: 'private' })).toBe(
      false,
    );
    expect([...disk.values()]).not.toContain('private');
  });

  test.each([
    ['UTF-8', Buffer.from('نص'), 'نص'],
    ['Excel’s own CSV', Buffer.from('Fajr,Jama\x92ah', 'latin1'), 'Fajr,Jama\ufffdah'],
  ])('%s is read from a copy, which is then deleted', async (_, bytes, text) => {
    const picker = {
      pick: async () => [{ uri: 'content://7', name: 'a.csv', size: 4 }],
      keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///my%20cache/picked' }],
    };
    const { files, disk } = setUp(picker, bytes);
    expect(await (await files.pick()).text()).toBe(text);
    expect(disk.size).toBe(0);
  });

  test('failures that the library reports in its result are failures', async () => {
    const { files } = setUp({
      pick: async () => [{ uri: 'content://7', name: null, size: null }],
      keepLocalCopy: async () => [{ status: 'error', copyError: 'gone' }],
      saveDocuments: async () => [{ error: 'full' }],
    });
    await expect((await files.pick()).text()).rejects.toThrow('gone');
    await expect(files.save({ name: 'a', type: 'text/plain', text: '' })).rejects.toThrow('full');
  });
});

test('shortcuts follow the language, and open their screens from a cold and a warm start', async () => {
  const emitter = new EventEmitter();
  const events = {
    addListener: (name, listener) => (
      emitter.on(name, listener),
      { remove: () => emitter.off(name, listener) }
    ),
  };
  let offered;
  const library = {
    setShortcutItems: items =>
      (offered = items.map(({ title, icon, userInfo }) => [title, icon, userInfo.url])),
    popInitialAction: async () => ({ type: 'tasbih' }),
  };
  const stop = startShell({ device: { follow() {} }, shortcuts: phoneShortcuts(library, events) });
  await settle();
  const open = jest.fn();
  bindNavigator({ open });
  emitter.emit('quickActionShortcut', { type: 'audio' });
  emitter.emit('quickActionShortcut', { type: 'of another version' });
  useSettings.setState({ language: 'ar' });
  stop();
  emitter.emit('quickActionShortcut', { type: 'duas' });

  expect(open.mock.calls).toEqual([['/tasbih'], ['/audio']]);
  expect(offered[1]).toEqual(['الأدعية', 'shortcut_duas', 'munis://duas']);
});

test('content is read from the local copy of an Android resource', async () => {
  const Asset = {
    fromModule: id => ({
      downloadAsync: async () => ({ uri: 'raw_name', localUri: `file:///${id}` }),
    }),
  };
  const File = function (uri) {
    this.text = async () => `text of ${uri}`;
  };
  const content = phoneContent({ Asset, File }, { 'quran.pack': () => 7 });
  expect(await content.text('quran.pack')).toBe('text of file:///7');
  expect(content.has('other.pack')).toBe(false);
  await expect(content.text('other.pack')).rejects.toThrow();
});

test('the screen stays on until its last holder lets go', async () => {
  const tags = new Set();
  const device = phoneDevice({
    keepAwake: {
      activateKeepAwakeAsync: async tag => tags.add(tag),
      deactivateKeepAwake: async tag => tags.delete(tag),
    },
  });
  const [first, second] = [device.keepAwake(), device.keepAwake()];
  first();
  expect(tags.size).toBe(1);
  second();
  expect(tags.size).toBe(0);
});

test('haptics are felt in silent mode too', () => {
  const felt = [];
  const haptics = phoneHaptics({
    trigger: (kind, options) => options?.ignoreAndroidSystemSettings && felt.push(kind),
  });
  haptics.pulse('light');
  haptics.pulse('strong');
  expect(felt).toEqual(['impactLight', 'impactHeavy']);
});
