import type { Station } from '../../features/audio/catalogue';
import { playingTitles } from '../../i18n/labels/playingTitles';
import { currentLocale } from '../settingsStore';
import { useNowPlaying } from './nowPlayingStore';
import { failTrack, startProgramme } from './playback';

/** A stream that breaks off after this long is worth connecting to again. */
const STEADY_SECONDS = 10;

export function playStation(station: Station): void {
  const playing = { kind: 'radio', station } as const;
  let attempt = 0;
  let wasSteady = false;

  startProgramme({
    show: () => useNowPlaying.setState({ playing }),
    track: () => ({
      kind: 'live',
      url: station.urls[attempt]!,
      start: 0,
      ...playingTitles(currentLocale(), playing),
    }),
    onProgress: position => void (wasSteady = position >= STEADY_SECONDS),
    onEnded: failTrack,
    fallBack() {
      const reconnects = wasSteady;
      wasSteady = false;
      if (!reconnects) attempt = (attempt + 1) % station.urls.length;
      return reconnects || attempt > 0;
    },
  });
}
