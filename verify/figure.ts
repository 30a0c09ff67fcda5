import { readFileSync } from 'node:fs';

/** One measured result. A figure that is not `ok` fails the run. */
export type Figure = { name: string; value: string; ok: boolean };

/** What each file in `checks/` exports as `check`. It is given the reference data's folder. */
export type Check = (reference: string) => Figure[] | Promise<Figure[]>;

/** "n of m" for a list in which everything must match, naming the first misses. */
export const allMatch = (name: string, total: number, misses: string[]): Figure => ({
  name,
  value: [`${total - misses.length} of ${total}`, ...misses.slice(0, 20)].join('\n       '),
  ok: total > 0 && misses.length === 0,
});

/** The cells of a tab-separated file, without its blank and comment lines. */
export const readTsv = (file: string): string[][] =>
  readFileSync(file, 'utf8')
    .split(/\r?\n/)
    .filter(line => line && !line.startsWith('#'))
    .map(line => line.split('\t'));
