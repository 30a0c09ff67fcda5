import { isWholeAudio } from '../../features/audio/downloads';
import { DiskFullError, servedSize, type AudioFiles, type Transfer } from '../audio/audioFiles';

const ifAbsent =
  <T>(answer: T) =>
  (error: Error) => {
    if (error.name === 'NotFoundError') return answer;
    throw error;
  };

async function folderAt(names: string[], create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of ['audio', ...names].filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

async function locate(path: string, create = false) {
  const names = path.split('/');
  return { name: names.pop()!, folder: await folderAt(names, create) };
}

async function handleAt(path: string, create = false) {
  const { folder, name } = await locate(path, create);
  return folder.getFileHandle(name, { create });
}

const fileAt = async (path: string) => (await handleAt(path)).getFile();

/** The browser shows nothing of what is written until the stream closes without a fault. */
async function save(url: string, path: string, { signal, onProgress, exactBytes }: Transfer) {
  const reply = await fetch(url, { signal, cache: 'no-store', referrerPolicy: 'no-referrer' });
  const seen = {
    status: reply.status,
    type: reply.headers.get('content-type') ?? '',
    promisedBytes: Number(reply.headers.get('content-length')),
    bytes: 0,
    opening: '',
  };
  const checked = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      seen.opening ||= String.fromCharCode(...chunk.subarray(0, 64));
      seen.bytes += chunk.length;
      if (seen.promisedBytes > 0) onProgress?.(seen.bytes / seen.promisedBytes);
      output.enqueue(chunk);
    },
    flush() {
      if (!isWholeAudio(seen, exactBytes)) throw new Error(`Not a whole audio file: ${url}`);
    },
  });
  const file = await (await handleAt(path, true)).createWritable();
  await reply.body!.pipeThrough(checked).pipeTo(file);
  return seen.bytes;
}

/** Audio in the origin's private file system. */
export function browserAudioFiles(): AudioFiles {
  const addresses = new Map<string, string>();

  async function remove(path: string) {
    for (const [file, address] of addresses) {
      if (!`${file}/`.startsWith(`${path}/`)) continue;
      URL.revokeObjectURL(address);
      addresses.delete(file);
    }
    await locate(path)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(ifAbsent(undefined));
  }

  return {
    remove,
    servedSize,
    async namesIn(name) {
      const folder = await folderAt([name]).catch(ifAbsent(null));
      const names: string[] = [];
      if (folder) for await (const entry of folder.keys()) names.push(entry);
      if (!name) return names;
      // A file is empty for as long as it is being written.
      const sizes = await Promise.all(names.map(entry => this.sizeOf(`${name}/${entry}`)));
      return names.filter((_, at) => sizes[at]! > 0);
    },
    sizeOf: path => fileAt(path).then(file => file.size, ifAbsent(0)),
    download: (url, path, transfer) =>
      save(url, path, transfer).catch(async (error: Error) => {
        await remove(path);
        throw error.name === 'QuotaExceededError' ? new DiskFullError() : error;
      }),
    async createMarker(path) {
      await new Blob(['.']).stream().pipeTo(await (await handleAt(path, true)).createWritable());
    },
    async urlOf(path) {
      if (!addresses.has(path)) addresses.set(path, URL.createObjectURL(await fileAt(path)));
      return addresses.get(path)!;
    },
  };
}
