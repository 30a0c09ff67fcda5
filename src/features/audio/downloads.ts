import type { Reciter, Talk } from './catalogue';

export type Downloadable = { talk: Talk } | { reciter: Reciter; surah: number };

/** Also the name of its folder, so it must never change. */
export const downloadId = (item: Downloadable): string =>
  'talk' in item ? `talk.${item.talk.id}` : `surah.${item.reciter.id}.${item.surah}`;

/** Null for a download whose talk or reciter has left the catalogues. */
export function downloadableOf(
  id: string,
  reciters: Reciter[],
  talks: Talk[],
): Downloadable | null {
  const [kind, name, surah] = id.split('.');
  const talk = kind === 'talk' && talks.find(other => other.id === name);
  const reciter = kind === 'surah' && reciters.find(other => other.id === name);
  if (talk) return { talk };
  return reciter ? { reciter, surah: Number(surah) } : null;
}

/** By reciter or speaker, and then by number. */
export function inListOrder(ids: string[]): string[] {
  const keyed = ids.map(id => ({ id, key: id.replace(/\d+$/, number => number.padStart(3, '0')) }));
  return keyed.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ id }) => id);
}

export const TALK_FILE = 'talk.mp3';

export const fileNameOf = (url: string) => url.slice(url.lastIndexOf('/') + 1);

type Reply = {
  status: number;
  type: string;
  /** Not above 0 if the server did not say. */
  promisedBytes: number;
  bytes: number;
  /** The first bytes, as text. */
  opening: string;
};

const LEAST_AUDIO_BYTES = 1000;

/** False for a part of a file, and for an error or sign-in page, whatever it is labelled as. */
export const isWholeAudio = (
  { status, type, promisedBytes, bytes, opening }: Reply,
  exactBytes = 0,
): boolean =>
  status === 200 &&
  [0, bytes].includes(exactBytes) &&
  bytes >= Math.max(promisedBytes, LEAST_AUDIO_BYTES) &&
  !/^text\/|json|xml/i.test(type) &&
  !/^(\xef\xbb\xbf)?\s*[<{]/.test(opening);
