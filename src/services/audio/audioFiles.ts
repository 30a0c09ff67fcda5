export type Transfer = {
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
  /** Unless it is 0, a file of any other size is refused. */
  exactBytes?: number;
};

export class DiskFullError extends Error {}

/** This device's store of audio. A path is `folder` or `folder/name`. */
export interface AudioFiles {
  /** The whole files in a folder; none if it is absent. The folder `''` holds the others. */
  namesIn(folder: string): Promise<string[]>;
  /** 0 if the file is absent. */
  sizeOf(path: string): Promise<number>;
  /** Stores a whole audio file and gives its size, or rejects and stores nothing. */
  download(url: string, path: string, transfer: Transfer): Promise<number>;
  /** Stores a file whose name says all that it has to say. */
  createMarker(path: string): Promise<void>;
  /** Removes a file or a folder, if it is there. */
  remove(path: string): Promise<void>;
  /** An address that the player can open with no network. */
  urlOf(path: string): Promise<string>;
  /** The size of the file at an address, or 0 if its server does not tell. */
  servedSize(url: string): Promise<number>;
}

/** Null if the file is absent or cannot be read, so that it is streamed instead. */
export const urlIfSaved = (files: AudioFiles, path: string): Promise<string | null> =>
  files
    .sizeOf(path)
    .then(bytes => (bytes > 0 ? files.urlOf(path) : null))
    .catch(() => null);

export async function servedSize(url: string): Promise<number> {
  const reply = await fetch(url, { method: 'HEAD', credentials: 'omit' }).catch(() => null);
  return reply?.ok ? Number(reply.headers.get('content-length')) : 0;
}
