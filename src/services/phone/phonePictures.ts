import type * as MediaLibrary from 'expo-media-library/legacy';
import type * as FileSystem from 'react-native-fs';
import type Share from 'react-native-share';
import type { captureRef } from 'react-native-view-shot';
import type { Picture, Pictures } from '../pictures';

type Libraries = {
  capture: typeof captureRef;
  fs: Pick<typeof FileSystem, 'CachesDirectoryPath' | 'writeFile' | 'unlink'>;
  photos: Pick<typeof MediaLibrary, 'requestPermissionsAsync' | 'saveToLibraryAsync'>;
  sheet: Pick<typeof Share, 'open'>;
};

export function phonePictures({ capture, fs, photos, sheet }: Libraries): Pictures {
  // view-shot's own file may lie in Android's external cache, which the share sheet cannot read.
  async function written({ name, view }: Picture): Promise<string> {
    const path = `${fs.CachesDirectoryPath}/${name}.png`;
    await fs.writeFile(path, await capture(view, { format: 'png', result: 'base64' }), 'base64');
    return path;
  }

  return {
    savesTo: 'photos',
    async save(picture) {
      const writeOnly = true;
      if (!(await photos.requestPermissionsAsync(writeOnly, [])).granted) return false;
      const path = await written(picture);
      try {
        await photos.saveToLibraryAsync(`file://${path}`);
        return true;
      } finally {
        await fs.unlink(path).catch(() => {});
      }
    },
    // The file stays in the cache: Android answers before the chosen app has read it.
    async share(picture) {
      const url = `file://${await written(picture)}`;
      await sheet.open({ url, type: 'image/png', failOnCancel: false });
    },
  };
}
