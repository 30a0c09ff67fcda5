import { reciterOrDefault, type Reciter } from '../../features/audio/catalogue';
import { STRAIGHT_THROUGH, type Step } from '../../features/audio/plan';
import type { Span } from '../../features/audio/spans';
import { playingTitles } from '../../i18n/labels/playingTitles';
import type { Track } from '../../services/audio/audioPlayer';
import { createSpanFinder } from '../../services/audio/spanFinder';
import { loadReciters, SILENCE_FILE } from '../../services/content/audioCatalogues';
import type { Services } from '../../services/services';
import { currentLocale, useSettings } from '../settingsStore';

/** A step, ready for the player. `chosen` is the user's reciter, also where another stands in. */
export type Cue = Track & Span & { step: Step; chosen: Reciter };

/** Turns the steps of one recitation into cues, by the settings of the moment. */
export function createCues(services: Services) {
  const { content, audioFiles } = services;
  const finder = createSpanFinder(services);
  const servedSizes = new Map<string, Promise<number>>();

  async function silence(reciter: Reciter): Promise<Span> {
    const { repeatPause, playbackSpeed } = useSettings.getState();
    const url = await content.url(SILENCE_FILE);
    return { kind: 'verse', url, start: 0, end: repeatPause * playbackSpeed, reciter };
  }

  async function cueOf(step: Step): Promise<Cue> {
    const chosen = reciterOrDefault(await loadReciters(content), useSettings.getState().reciterId);
    const span = await (step.kind === 'pause' ? silence(chosen) : finder.spanOf(chosen, step));
    if (!span) return cueOf({ ...step, kind: 'verse' });
    const titles = playingTitles(currentLocale(), {
      kind: 'recitation',
      reciter: span.reciter,
      plan: STRAIGHT_THROUGH,
      step,
    });
    return { ...span, ...titles, step, chosen };
  }

  return {
    cueOf,
    fallBack: ({ chosen, step }: Cue) => finder.fallBack(chosen, step.verse.surah),
    /** The host now serves another file than the one that was timed. */
    async isMistimed({ url, fileBytes }: Cue): Promise<boolean> {
      if (!fileBytes) return false;
      if (!servedSizes.has(url)) servedSizes.set(url, audioFiles.servedSize(url));
      return ![0, fileBytes].includes(await servedSizes.get(url)!);
    },
  };
}
