import { substituteFor, TAFSIRS, type Tafsir } from '../../features/reader/tafsir';
import { hasPack, packReader, type ContentSource } from './contentSource';

type Comment = { edition: Tafsir; text: string };

/** Each verse's comment, and for a faulty one its substitute's, so that one pack is enough. */
export type TafsirPack = { comments: string[]; substituted: number[] };

const readers = new Map(
  TAFSIRS.map(edition => [edition, packReader<TafsirPack>(`tafsir_${edition}`)]),
);

/** The English edition is a download, which a build may have been made without. */
export const bundledTafsirs = (content: ContentSource): Tafsir[] =>
  TAFSIRS.filter(edition => hasPack(content, `tafsir_${edition}`));

/** Gives a function from a `verseIndex` to its comment. */
export async function loadTafsir(content: ContentSource, edition: Tafsir) {
  const { comments, substituted } = await readers.get(edition)!(content);
  return (verse: number): Comment => ({
    edition: substituted.includes(verse) ? substituteFor(edition) : edition,
    text: comments[verse]!,
  });
}
