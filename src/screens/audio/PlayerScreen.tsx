import Headphones from 'lucide-react-native/icons/headphones';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Disc } from '../../components/atoms/Disc';
import { Column } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { IconButton } from '../../components/atoms/IconButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Grid } from '../../components/molecules/Grid';
import { HeroCard } from '../../components/molecules/HeroCard';
import { Notice } from '../../components/molecules/Notice';
import { Screen } from '../../components/organisms/Screen';
import type { Playing } from '../../features/audio/playing';
import { useLocale } from '../../hooks/useLocale';
import { playingTitles } from '../../i18n/labels/playingTitles';
import { useNowPlaying } from '../../store/audio/nowPlayingStore';
import { stopPlayback } from '../../store/audio/playback';
import { goBack, openPath, replacePath } from '../../store/navigator';
import { HeardVerse } from './player/HeardVerse';
import { PlayerChoices } from './player/PlayerChoices';
import { TalkPosition, VersePosition } from './player/Positions';
import { Transport } from './player/Transport';
import { KIND_ICONS } from './playingLabels';

function Controls({ playing }: { playing: Playing }) {
  const locale = useLocale();
  const { t } = locale;
  const isOffline = useNowPlaying(({ status }) => status === 'offline');
  const { title, artist } = playingTitles(locale, playing);
  const isRecitation = playing.kind === 'recitation';

  return (
    <Column gap="lg">
      <HeroCard testID="player">
        <Column align="center" gap="sm">
          {!isRecitation && (
            <Disc size={96}>
              <Icon icon={KIND_ICONS[playing.kind]} ink="accent" size={40} />
            </Disc>
          )}
          <AppText
            variant={isRecitation ? 'title' : 'section'}
            align="center"
            role="heading"
            aria-level={2}
          >
            {title}
          </AppText>
          {isRecitation ? (
            <Button
              compact
              kind="soft"
              icon={Mic}
              title={artist}
              label={`${t('audio.changeReciter')}: ${artist}`}
              onPress={() => openPath('/audio/reciters')}
            />
          ) : (
            <AppText ink="muted" align="center">
              {artist}
            </AppText>
          )}
        </Column>
        {isRecitation && <VersePosition {...playing} />}
        {playing.kind === 'talk' && <TalkPosition />}
        <Transport kind={playing.kind} large />
      </HeroCard>
      {isOffline && (
        <Notice
          tone="danger"
          icon={WifiOff}
          title={t('common.offline')}
          message={t('audio.offlineMessage')}
        />
      )}
      {playing.kind !== 'adhan' && <PlayerChoices playing={playing} />}
    </Column>
  );
}

function stopAndLeave() {
  goBack();
  stopPlayback();
}

export function PlayerScreen() {
  const { t } = useLocale();
  const playing = useNowPlaying(now => now.playing);
  const step = playing?.kind === 'recitation' && playing.step;

  return (
    <Screen
      narrow={!step}
      title={t(playing ? 'audio.nowPlaying' : 'audio.player')}
      actions={
        playing && (
          <IconButton
            icon={CircleStop}
            tone="soft"
            label={t('audio.stop')}
            onPress={stopAndLeave}
          />
        )
      }
    >
      {playing ? (
        <Grid wide={step ? 2 : 1} gap="lg">
          <Controls playing={playing} />
          {step && <HeardVerse step={step} />}
        </Grid>
      ) : (
        <EmptyState
          icon={Headphones}
          title={t('audio.idle.title')}
          message={t('audio.idle.message')}
          action={{ title: t('audio.idle.action'), onPress: () => replacePath('/audio') }}
        />
      )}
    </Screen>
  );
}
