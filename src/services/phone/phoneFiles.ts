import type * as Picker from '@react-native-documents/picker';
import type * as FileSystem from 'react-native-fs';
import type QuickCrypto from 'react-native-quick-crypto';
import type { Files } from '../files';

type PickerLibrary = Pick<typeof Picker, 'pick' | 'keepLocalCopy' | 'saveDocuments'>;
type FileLibrary = Pick<
  typeof FileSystem,
  'CachesDirectoryPath' | 'readFile' | 'writeFile' | 'unlink'
>;

function nullIfDismissed(error: { code?: string }): null {
  if (error.code === 'OPERATION_CANCELED') return null;
  throw error;
}

export function phoneFiles(
  picker: PickerLibrary,
  fs: FileLibrary,
  Buffer: typeof QuickCrypto.Buffer,
): Files {
  async function thenDelete<T>(path: string, work: () => Promise<T>): Promise<T> {
    try {
      return await work();
    } finally {
      await fs.unlink(path).catch(() => {});
    }
  }

  async function readPicked(uri: string): Promise<string> {
    const [copy] = await picker.keepLocalCopy({
      files: [{ uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
    // Asked for text, the library refuses a whole file for one byte that is not UTF-8.
    const base64 = await thenDelete(path, () => fs.readFile(path, 'base64'));
    return Buffer.from(base64, 'base64').toString('utf8');
  }

  return {
    async pick() {
      const [file] = (await picker.pick().catch(nullIfDismissed)) ?? [];
      if (!file) return null;
      return { name: file.name ?? '', bytes: file.size ?? 0, text: () => readPicked(file.uri) };
    },
    save({ name, type, text }) {
      const path = `${fs.CachesDirectoryPath}/${name}`;
      return thenDelete(path, async () => {
        await fs.writeFile(path, text, 'utf8');
        const options = {
          sourceUris: [encodeURI(`file://${path}`)],
          fileName: name,
          mimeType: type,
          copy: true,
        };
        const [saved] = (await picker.saveDocuments(options).catch(nullIfDismissed)) ?? [];
        if (saved?.error) throw new Error(saved.error);
        return saved !== undefined;
      });
    },
  };
}
