import type { HadithCitation, QuranCitation } from '../../src/features/texts';

/** A citation, with the words that it is the `source` of, if any are written out. */
type Claim<Cited> = { citation: Cited; arabic?: string };

export type HadithClaim = Claim<HadithCitation>;
export type QuranClaim = Claim<QuranCitation>;

type Node = Record<string, unknown>;

function objectsIn(value: unknown): Node[] {
  if (typeof value !== 'object' || value === null) return [];
  return [value as Node, ...Object.values(value).flatMap(objectsIn)];
}

/** Every citation in a JSON value, at any depth and under any key. */
export function claimsIn(json: unknown): { hadith: HadithClaim[]; quran: QuranClaim[] } {
  const objects = objectsIn(json);
  const wordings = new Map(
    objects.map(({ source, arabic }) => [source, arabic as string | undefined]),
  );
  const claimsWith = <Cited>(...keys: string[]) =>
    objects
      .filter(node => keys.every(key => key in node))
      .map(node => ({ citation: node as Cited, arabic: wordings.get(node) }));
  return { hadith: claimsWith('book'), quran: claimsWith('surah', 'ayah') };
}
