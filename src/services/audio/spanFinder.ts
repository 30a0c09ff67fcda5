import type { Reciter } from '../../features/audio/catalogue';
import { downloadId, fileNameOf } from '../../features/audio/downloads';
import type { Step } from '../../features/audio/plan';
import type { Span, SurahSpans } from '../../features/audio/spans';
import type { Services } from '../services';
import { urlIfSaved } from './audioFiles';
import { surahSources } from './surahSources';

/** The surah that plays, the one before it and the one after. */
const SURAHS_KEPT = 3;

/** Finds the audio of each step of one recitation, on this device if it is there. */
export function createSpanFinder({ content, audioFiles }: Services) {
  const opened = new Map<string, SurahSpans[]>();

  async function open(reciter: Reciter, surah: number, folder: string): Promise<SurahSpans[]> {
    const [all, names] = await Promise.all([
      surahSources(content, reciter, surah),
      audioFiles.namesIn(folder).catch(() => []),
    ]);
    const saved = new Set(names);
    const isSaved = ({ verses }: SurahSpans) =>
      verses.every(({ url }) => saved.has(fileNameOf(url)));
    const found = all.slice(Math.max(0, all.findIndex(isSaved)));
    opened.set(folder, found);
    if (opened.size > SURAHS_KEPT) opened.delete([...opened.keys()][0]!);
    return found;
  }

  return {
    /** Null for a basmala that has no audio of its own. */
    async spanOf(reciter: Reciter, { kind, verse }: Step): Promise<Span | null> {
      const folder = downloadId({ reciter, surah: verse.surah });
      const sources = opened.get(folder) ?? (await open(reciter, verse.surah, folder));
      const span = kind === 'basmala' ? sources[0]!.basmala : sources[0]!.verses[verse.ayah - 1]!;
      const url = span && (await urlIfSaved(audioFiles, `${folder}/${fileNameOf(span.url)}`));
      return url ? { ...span, url, fileBytes: undefined } : span;
    },
    /** Gives up a surah's present source. If it was the last, gives false and starts over. */
    fallBack(reciter: Reciter, surah: number): boolean {
      const sources = opened.get(downloadId({ reciter, surah })) ?? [];
      if (sources.length > 1) return !!sources.shift();
      opened.clear();
      return false;
    },
  };
}
