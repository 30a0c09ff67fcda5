import { setImmediate } from 'node:timers/promises';
import { withEvenTimings } from '../../../dev/standIns/evenTimings';
import { verseKey } from '../../../src/features/quran';
import { loadReciters } from '../../../src/services/content/audioCatalogues';
import { loadQuranText } from '../../../src/services/content/quranText';
import { bindAudio, useNowPlaying } from '../../../src/store/audio/nowPlayingStore';
import { isSounding, stopPlayback } from '../../../src/store/audio/playback';
import { loadSettings, saveSettings } from '../../../src/store/settingsStore';
import { testServices } from '../../support/testServices';

const built = testServices().content;
const content = withEvenTimings(built, () => true);

export const settled = () => setImmediate();

export function verse(key) {
  const [surah, ayah] = key.split(':').map(Number);
  return { surah, ayah };
}

export const between = (from, to) => ({ from: verse(from), to: verse(to) });

export const status = () => useNowPlaying.getState().status;

afterEach(() => {
  stopPlayback();
  jest.useRealTimers();
});

/** The audio stores over the silent player, with half a second for each word. */
export async function listening(settings = {}, given = {}) {
  const services = testServices({ content, ...given });
  await Promise.all([loadSettings(services), loadReciters(services.content), loadQuranText(built)]);
  await saveSettings(settings);
  bindAudio(services);
  const { player } = services;

  /** Lets time pass until the player falls silent, and names each step that sounded. */
  async function hear(mostSeconds = Infinity) {
    const steps = [];
    await settled();
    for (let seconds = 0; seconds < mostSeconds && isSounding(); seconds += 0.25) {
      const { step } = useNowPlaying.getState().playing;
      if (step && step !== steps.at(-1)) steps.push(step);
      player.pass(0.25);
      await settled();
    }
    return steps.map(step => (step.kind === 'verse' ? verseKey(step.verse) : step.kind));
  }
  return {
    services,
    player,
    hear,
    file: () => player.now.track.url.split('/').slice(-2).join('/'),
  };
}
