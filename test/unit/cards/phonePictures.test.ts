import { phonePictures } from '../../../src/services/phone/phonePictures';

const PICTURE = { name: 'munis-verse-2-255', view: { pixels: 'UE5H' } };

/** As the libraries behave: both need a file URI, and the sheet reads only the app's own cache. */
function phone({ allows = true, isFull = false, dismisses = false } = {}) {
  const files = new Map();
  const [album, offered] = [[], []];
  const read = uri => files.get(/^file:\/\/(\/cache\/.+\.png)$/.exec(uri)[1]);
  const pictures = phonePictures({
    capture: async (view, { result }) => (result === 'base64' ? view.pixels : '/external/shot.png'),
    fs: {
      CachesDirectoryPath: '/cache',
      writeFile: async (path, data, encoding) =>
        files.set(path, Buffer.from(data, encoding).toString()),
      unlink: async path => files.delete(path),
    },
    photos: {
      requestPermissionsAsync: async writeOnly => ({ granted: allows && writeOnly }),
      async saveToLibraryAsync(uri) {
        if (isFull) throw new Error('No space left');
        album.push(read(uri));
      },
    },
    sheet: {
      async open({ url, failOnCancel = true }) {
        if (dismisses && failOnCancel) throw new Error('User did not share');
        offered.push(() => read(url));
      },
    },
  });
  return { pictures, files, album, offered };
}

test('a saved card is in the photos, and no copy is left behind', async () => {
  const { pictures, files, album } = phone();
  expect(await pictures.save(PICTURE)).toBe(true);
  expect([album, files.size]).toEqual([['PNG'], 0]);
});

test('without the permission, nothing is saved', async () => {
  const { pictures, album } = phone({ allows: false });
  expect(await pictures.save(PICTURE)).toBe(false);
  expect(album).toEqual([]);
});

test('a failed save is reported and leaves no file', async () => {
  const { pictures, files } = phone({ isFull: true });
  await expect(pictures.save(PICTURE)).rejects.toThrow('No space left');
  expect(files.size).toBe(0);
});

test('a shared card can still be read after the sheet has answered', async () => {
  const { pictures, offered } = phone();
  await pictures.share(PICTURE);
  expect(offered[0]()).toBe('PNG');
});

test('dismissing the sheet is no fault', async () => {
  await expect(phone({ dismisses: true }).pictures.share(PICTURE)).resolves.toBeUndefined();
});
