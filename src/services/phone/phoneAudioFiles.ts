import type * as FileSystem from 'react-native-fs';
import { isWholeAudio } from '../../features/audio/downloads';
import { DiskFullError, servedSize, type AudioFiles, type Transfer } from '../audio/audioFiles';

type FileLibrary = Pick<
  typeof FileSystem,
  | 'downloadFile'
  | 'stopDownload'
  | 'exists'
  | 'getFSInfo'
  | 'mkdir'
  | 'moveFile'
  | 'readdir'
  | 'readFile'
  | 'stat'
  | 'unlink'
  | 'writeFile'
>;

const UNFINISHED = '.part';
/** iOS cannot read a part of a file, so only one as small as a web page is looked into. */
const LARGEST_PAGE_BYTES = 300_000;
/** Left free for the user's records. */
const RESERVE_BYTES = 20_000_000;

/** Audio below the folder `root`, which the system's own backup leaves out. */
export function phoneAudioFiles(fs: FileLibrary, root: string): AudioFiles {
  let transfers = 0;
  const at = (path: string) => `${root}/${path}`;
  const isFull = async () => (await fs.getFSInfo()).freeSpace < RESERVE_BYTES;
  const sizeOf = async (path: string) =>
    (await fs.exists(at(path))) ? Number((await fs.stat(at(path))).size) : 0;
  const makeFolderFor = (path: string) =>
    fs.mkdir(at(path.split('/')[0]!), { NSURLIsExcludedFromBackupKey: true });

  async function remove(path: string) {
    if (await fs.exists(at(path))) await fs.unlink(at(path));
  }

  const request = (url: string, path: string, { signal, onProgress }: Transfer) =>
    new Promise<{ status: number; type: string; promisedBytes: number }>((resolve, reject) => {
      if (signal.aborted) throw new Error('Cancelled');
      const reply = { type: '', promisedBytes: 0 };
      const { jobId, promise } = fs.downloadFile({
        fromUrl: url,
        toFile: at(path),
        connectionTimeout: 15_000,
        progressInterval: 250,
        // On iOS this is the only sign of a dropped connection: the promise never settles.
        resumable: () => reject(new Error('Interrupted')),
        begin({ contentLength, headers }) {
          const type = Object.entries(headers).find(([name]) => /^content-type$/i.test(name));
          Object.assign(reply, { type: type?.[1] ?? '', promisedBytes: contentLength });
        },
        progress: ({ bytesWritten, contentLength }) =>
          contentLength > 0 && onProgress?.(bytesWritten / contentLength),
      });

      function cancel() {
        fs.stopDownload(jobId);
        reject(new Error('Cancelled'));
      }
      signal.addEventListener('abort', cancel);
      void promise
        .then(({ statusCode }) => resolve({ ...reply, status: statusCode }), reject)
        .then(() => signal.removeEventListener('abort', cancel));
    });

  return {
    sizeOf,
    remove,
    servedSize,
    async namesIn(folder) {
      const names = (await fs.exists(at(folder))) ? await fs.readdir(at(folder)) : [];
      return names.filter(name => !name.endsWith(UNFINISHED));
    },
    async download(url, path, transfer) {
      const draft = `${path}.${transfers++}${UNFINISHED}`;
      if (await isFull()) throw new DiskFullError();
      try {
        await makeFolderFor(path);
        const reply = await request(url, draft, transfer);
        const bytes = await sizeOf(draft);
        const isSmall = bytes > 0 && bytes <= LARGEST_PAGE_BYTES;
        const opening = isSmall ? atob((await fs.readFile(at(draft), 'base64')).slice(0, 64)) : '';
        if (!isWholeAudio({ ...reply, bytes, opening }, transfer.exactBytes)) {
          throw new Error(`Not a whole audio file: ${url}`);
        }
        await remove(path);
        await fs.moveFile(at(draft), at(path));
        return bytes;
      } catch (error) {
        const ranOut = /ENOSPC|\bspace\b/.test(String(error)) || (await isFull());
        await remove(draft);
        throw ranOut ? new DiskFullError() : error;
      }
    },
    async createMarker(path) {
      await makeFolderFor(path);
      await fs.writeFile(at(path), '.', 'utf8');
    },
    urlOf: async path => encodeURI(`file://${at(path)}`),
  };
}
