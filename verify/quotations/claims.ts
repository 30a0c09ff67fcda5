import type { HadithCitation, QuranCitation } from '../../src/features/texts';

/** A hadith citation, with the words that it is the source of, if any are quoted. */
export type HadithClaim = { citation: HadithCitation; arabic?: string };

type Node = Record<string, unknown>;

function objectsIn(value: unknown): Node[] {
  if (typeof value !== 'object' || value === null) return [];
  return [value as Node, ...Object.values(value).flatMap(objectsIn)];
}

/** Every citation in a JSON value, at any depth and under any key. */
export function claimsIn(json: unknown): { hadith: HadithClaim[]; quran: QuranCitation[] } {
  const objects = objectsIn(json);
  const wordings = new Map(
    objects.map(({ source, arabic }) => [source, arabic as string | undefined]),
  );
  return {
    hadith: objects
      .filter(node => 'book' in node)
      .map(node => ({ citation: node as HadithCitation, arabic: wordings.get(node) })),
    quran: objects.filter(node => 'surah' in node && 'ayah' in node) as QuranCitation[],
  };
}
