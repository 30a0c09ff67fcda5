import { reciterOrDefault, type Reciter } from '../../features/audio/catalogue';
import { DEFAULT_RECITER } from '../../features/audio/settings';
import { spansInSurahFile, spansInVerseFiles, type SurahSpans } from '../../features/audio/spans';
import { opensWithBasmala } from '../../features/quran/surahs';
import { loadReciters, loadTimings } from '../content/audioCatalogues';
import type { ContentSource } from '../content/contentSource';

/** The ways to hear a surah from a reciter, best first: its one file, and a file for each verse. */
export async function surahSources(
  content: ContentSource,
  reciter: Reciter,
  surah: number,
): Promise<SurahSpans[]> {
  const timings = await loadTimings(content, reciter, surah);
  const sources: SurahSpans[] = [];
  if (reciter.surahUrl && timings) {
    const spans = spansInSurahFile(reciter, surah, timings);
    if (!spans.basmala && opensWithBasmala(surah)) {
      const [fatihah] = await surahSources(content, reciter, 1);
      spans.basmala = { ...fatihah!.verses[0]!, marks: undefined };
    }
    sources.push(spans);
  }
  if (reciter.verseUrl) {
    const substitute = reciterOrDefault(await loadReciters(content), DEFAULT_RECITER);
    sources.push(spansInVerseFiles(reciter, surah, reciter.surahUrl ? null : timings, substitute));
  }
  return sources;
}
