import AudioLines from 'lucide-react-native/icons/audio-lines';
import Download from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Column, Row } from '../../../components/atoms/Flex';
import { HeroCard } from '../../../components/molecules/HeroCard';
import type { Reciter, Talk } from '../../../features/audio/catalogue';
import { isHeardThrough, type PlayedTime } from '../../../features/audio/playing';
import { SURAHS } from '../../../features/quran/surahs';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import { reciterName } from '../../../i18n/labels/playingTitles';
import { startDownloads } from '../../../store/audio/downloadsStore';
import { useNowPlaying } from '../../../store/audio/nowPlayingStore';
import { playRange } from '../../../store/audio/recitationStore';
import { playTalk } from '../../../store/audio/talks';
import { askToConfirm } from '../../../store/dialogStore';
import { openPath } from '../../../store/navigator';
import { talkTimeLabel } from './ItemRows';

type HeroProps = { overline: string; title: string; hint?: string; children: React.ReactNode };

function ShelfHero({ overline, title, hint, children }: HeroProps) {
  return (
    <HeroCard gap="lg" testID="shelf-hero">
      <Column gap="xs">
        <AppText variant="overline" ink="accent">
          {overline}
        </AppText>
        <AppText variant="section">{title}</AppText>
        {!!hint && (
          <AppText variant="small" ink="muted">
            {hint}
          </AppText>
        )}
      </Column>
      <Row wrap gap="sm">
        {children}
      </Row>
    </HeroCard>
  );
}

const AL_FATIHAH = { from: { surah: 1, ayah: 1 }, to: { surah: 1, ayah: 7 } };

/** The chosen reciter, with a way to hear the voice when no recitation is playing. */
export function VoiceHero({ reciter }: { reciter: Reciter }) {
  const locale = useLocale();
  const { t } = locale;
  const isReciting = useNowPlaying(({ playing }) => playing?.kind === 'recitation');
  return (
    <ShelfHero overline={t('audio.reciter')} title={reciterName(locale, reciter)}>
      <Button
        compact
        kind="gold"
        icon={isReciting ? AudioLines : Play}
        title={t(isReciting ? 'audio.openPlayer' : 'audio.hearSample')}
        onPress={() =>
          isReciting ? openPath('/audio/player') : playRange(AL_FATIHAH, { rounds: 1 })
        }
      />
    </ShelfHero>
  );
}

export function ReciterHero({ reciter }: { reciter: Reciter }) {
  const locale = useLocale();
  const { t } = locale;
  const services = useServices();
  const name = reciterName(locale, reciter);
  const action = t('audio.downloadAll.action');

  async function downloadAll() {
    const message = t('audio.downloadAll.message', { name });
    if (!(await askToConfirm({ title: t('audio.downloadAll.title'), message, action }))) return;
    await startDownloads(
      services,
      SURAHS.map(({ number }) => ({ reciter, surah: number })),
    );
  }
  return (
    <ShelfHero overline={t('audio.reciter')} title={name}>
      <Button
        compact
        kind="gold"
        title={t('audio.changeReciter')}
        onPress={() => openPath('/audio/reciters')}
      />
      <Button compact kind="soft" icon={Download} title={action} onPress={downloadAll} />
    </ShelfHero>
  );
}

type Props = { talks: readonly Talk[]; positions: (PlayedTime & { talkId: string })[] };

/** The one of `talks` that was last left before its end, if any was. */
export function UnfinishedTalk({ talks, positions }: Props) {
  const locale = useLocale();
  const { t, language } = locale;
  const [last] = positions.flatMap(left => {
    const talk = !isHeardThrough(left) && talks.find(({ id }) => id === left.talkId);
    return talk ? [{ talk, left }] : [];
  });
  if (!last) return null;
  const { talk, left } = last;

  function goOn() {
    playTalk(talk);
    openPath('/audio/player');
  }
  return (
    <ShelfHero
      overline={t('audio.goOn')}
      title={talk.title[language]}
      hint={locale.format.facts(talk.speaker[language], talkTimeLabel(locale, talk, left))}
    >
      <Button compact kind="gold" icon={Play} title={t('audio.resume')} onPress={goOn} />
    </ShelfHero>
  );
}
