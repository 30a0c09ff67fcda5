import type { Reciter, Talk } from '../../../features/audio/catalogue';
import { downloadId, type Downloadable } from '../../../features/audio/downloads';
import { isHeardThrough, type PlayedTime } from '../../../features/audio/playing';
import { surahOf } from '../../../features/quran/surahs';
import { useLocale } from '../../../hooks/useLocale';
import { reciterName } from '../../../i18n/labels/playingTitles';
import type { Locale } from '../../../i18n/locale';
import { playFromVerse } from '../../../store/audio/recitationStore';
import { playTalk } from '../../../store/audio/talks';
import { saveSettings } from '../../../store/settingsStore';
import { PlayableRow, type PlayableProps } from '../PlayableRow';
import { DownloadButtons } from './DownloadButtons';
import { DownloadStatus } from './DownloadStatus';

function DownloadableRow({ item, ...row }: PlayableProps & { item: Downloadable }) {
  const id = downloadId(item);
  return (
    <PlayableRow
      {...row}
      testID={id}
      actions={<DownloadButtons id={id} name={row.title} item={item} />}
    >
      <DownloadStatus id={id} />
    </PlayableRow>
  );
}

type SurahProps = { reciter: Reciter; surah: number; namesReciter?: boolean };

export function RecitedSurahRow({ reciter, surah, namesReciter }: SurahProps) {
  const locale = useLocale();
  const { t, format } = locale;
  function play() {
    if (namesReciter) void saveSettings({ reciterId: reciter.id });
    playFromVerse({ surah, ayah: 1 });
  }
  return (
    <DownloadableRow
      item={{ reciter, surah }}
      badge={format.digits(surah)}
      title={format.surah(surah)}
      hint={
        namesReciter
          ? reciterName(locale, reciter)
          : t('common.verses', { count: surahOf(surah).verses })
      }
      isHeld={playing =>
        playing.kind === 'recitation' &&
        playing.step.verse.surah === surah &&
        playing.reciter?.id === reciter.id
      }
      onPlay={play}
    />
  );
}

export function talkTimeLabel({ t, format }: Locale, talk: Talk, left?: PlayedTime) {
  if (!left?.duration) return talk.seconds ? format.duration(talk.seconds) : '';
  if (isHeardThrough(left)) return t('audio.heard');
  return t('audio.timeLeft', { time: format.duration(left.duration - left.position) });
}

export function TalkRow({ talk, left }: { talk: Talk; left?: PlayedTime }) {
  const locale = useLocale();
  return (
    <DownloadableRow
      item={{ talk }}
      title={talk.title[locale.language]}
      hint={locale.format.facts(
        talk.speaker[locale.language],
        talk.language !== locale.language && locale.t(`audio.languages.${talk.language}`),
        talkTimeLabel(locale, talk, left),
      )}
      isHeld={playing => playing.kind === 'talk' && playing.talk.id === talk.id}
      onPlay={() => playTalk(talk)}
    />
  );
}
