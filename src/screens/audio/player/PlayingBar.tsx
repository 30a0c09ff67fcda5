import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Directed } from '../../../components/atoms/Directed';
import { Disc } from '../../../components/atoms/Disc';
import { Column, Row } from '../../../components/atoms/Flex';
import { Icon } from '../../../components/atoms/Icon';
import { IconButton } from '../../../components/atoms/IconButton';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Touch } from '../../../components/atoms/Touch';
import { isRepeating } from '../../../features/audio/plan';
import type { Playing, Recitation } from '../../../features/audio/playing';
import { surahOf } from '../../../features/quran/surahs';
import { useLocale } from '../../../hooks/useLocale';
import { useSheet } from '../../../hooks/useSheet';
import { playingTitles } from '../../../i18n/labels/playingTitles';
import { useNowPlaying, usePlayedTime } from '../../../store/audio/nowPlayingStore';
import { stopPlayback } from '../../../store/audio/playback';
import { openPath } from '../../../store/navigator';
import { RADIUS, SPACE, WIDTH } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { KIND_ICONS, planSummary } from '../playingLabels';
import { RepeatSheet } from './RepeatSheet';
import { Transport } from './Transport';

/** Room, in units of the text size, that the titles need beside all the buttons. */
const ROOM_FOR_SKIPS = 480;

function RepeatButton({ recitation }: { recitation: Recitation }) {
  const locale = useLocale();
  const sheet = useSheet();
  const isOn = isRepeating(recitation.plan);
  return (
    <>
      <IconButton
        icon={Repeat}
        ink={isOn ? 'accent' : 'muted'}
        tone={isOn ? 'soft' : undefined}
        label={locale.t('audio.repeat.state', { state: planSummary(locale, recitation) })}
        onPress={sheet.show}
      />
      <RepeatSheet recitation={recitation} sheet={sheet} />
    </>
  );
}

function ProgressLine({ playing }: { playing: Playing }) {
  const { t } = useLocale();
  const played = usePlayedTime(({ position, duration }) => (duration ? position / duration : 0));
  const verse = playing.kind === 'recitation' && playing.step.verse;
  const fraction = verse ? verse.ayah / surahOf(verse.surah).verses : played;
  return (
    <Directed language="en" style={styles.line}>
      <ProgressBar height={3} fraction={fraction} label={t('audio.position')} />
    </Directed>
  );
}

export function PlayingBar({ playing }: { playing: Playing }) {
  const locale = useLocale();
  const { t, format } = locale;
  const { textScale, isWide, isCramped } = useTheme();
  const hasRoom = useWindowDimensions().width / textScale >= ROOM_FOR_SKIPS;
  const isOffline = useNowPlaying(({ status }) => status === 'offline');
  const titles = playingTitles(locale, playing);
  const title = playing.kind === 'recitation' ? format.verse(playing.step.verse) : titles.title;
  const caption = isOffline ? t('common.offline') : titles.artist;

  return (
    <View role="region" aria-label={t('audio.player')} testID="player-bar" style={styles.seat}>
      <Card tone="emerald" radius="hero" padding="sm">
        <Row gap="none">
          <Touch
            label={`${title}, ${caption}. ${t('audio.openPlayer')}`}
            onPress={() => openPath('/audio/player')}
            style={[styles.titles, !isWide && styles.inset]}
          >
            {isWide && (
              <Disc>
                <Icon icon={KIND_ICONS[playing.kind]} ink="accent" />
              </Disc>
            )}
            <Column grow>
              <AppText variant={isCramped ? 'cell' : 'label'} numberOfLines={1}>
                {title}
              </AppText>
              <AppText
                variant="cell"
                ink={isOffline ? 'accent' : 'muted'}
                numberOfLines={1}
                aria-live="polite"
              >
                {caption}
              </AppText>
            </Column>
          </Touch>
          {playing.kind === 'recitation' && <RepeatButton recitation={playing} />}
          <Transport kind={playing.kind} skips={hasRoom} />
          <IconButton icon={X} ink="muted" label={t('audio.stop')} onPress={stopPlayback} />
        </Row>
        {playing.kind !== 'radio' && <ProgressLine playing={playing} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  seat: {
    width: '100%',
    maxWidth: WIDTH.reading,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  inset: { paddingStart: SPACE.md, paddingEnd: SPACE.sm },
  line: { position: 'absolute', bottom: 2, start: RADIUS.hero, end: RADIUS.hero },
});
