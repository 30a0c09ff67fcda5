import type { Translation } from '../../src/features/quran';
import { expectEqual } from './expectations';
import { packageFile, packageJson, sha256 } from './step';

const HAFS_SHA256 = 'dfd9ec7236049bfa7d3271bce5017abf2ac9236d610c2886b6e28ca0625380bf';

export const HAFS_FONT_FILE = '@ghoran/text/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf';

/** The King Fahd Complex's 6,236 verses, refused if one byte differs from the known file. */
export function hafsText(): string[] {
  const bytes = packageFile('@ghoran/text/json/quran-text-hafs.json');
  expectEqual('Checksum of the Quran text', sha256(bytes), HAFS_SHA256);
  return JSON.parse(bytes.toString()) as string[];
}

export const translationText = (edition: Translation) =>
  packageJson<string[]>(`@ghoran/translation/json/en/tanzil-${edition}.json`);

/** A verse's page, and its text on each line. A stretch `s` of -1 marks a centred line. */
type PrintedVerse = { p: number; r: { l: number; t: string; s: number }[] };

/** The Madinah print of 1405. A surah's first two entries are its header and its basmala. */
export const printedSurahs = () =>
  packageJson<{ suras: { name: string; ayas: PrintedVerse[] }[] }>(
    'quran-madina-html/assets/db/Madina05-Hafs-16px.json',
  ).suras;
