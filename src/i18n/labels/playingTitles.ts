import type { Reciter } from '../../features/audio/catalogue';
import type { Playing } from '../../features/audio/playing';
import type { Locale } from '../locale';

export function reciterName({ t, language }: Locale, { name, style }: Reciter): string {
  return style === 'murattal'
    ? name[language]
    : `${name[language]} (${t(`audio.styles.${style}`)})`;
}

/** The two lines that the lock screen and the player show. */
export function playingTitles(locale: Locale, playing: Playing): { title: string; artist: string } {
  const { t, format, language } = locale;
  switch (playing.kind) {
    case 'recitation':
      return {
        title: t('common.surah', { name: format.surah(playing.step.verse.surah) }),
        artist: playing.reciter ? reciterName(locale, playing.reciter) : '',
      };
    case 'talk':
      return { title: playing.talk.title[language], artist: playing.talk.speaker[language] };
    case 'radio':
      return { title: playing.station.name[language], artist: t('audio.liveRadio') };
    case 'adhan':
      return { title: playing.title, artist: t('common.appName') };
  }
}
