import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { ActivityIndicator } from 'react-native';
import { Directed } from '../../../components/atoms/Directed';
import { Disc } from '../../../components/atoms/Disc';
import { Row } from '../../../components/atoms/Flex';
import { Icon } from '../../../components/atoms/Icon';
import { IconButton } from '../../../components/atoms/IconButton';
import { Touch } from '../../../components/atoms/Touch';
import { JUMP_SECONDS, type Playing } from '../../../features/audio/playing';
import { useLocale } from '../../../hooks/useLocale';
import { useNowPlaying } from '../../../store/audio/nowPlayingStore';
import { skip, togglePlayback } from '../../../store/audio/playback';
import { RADIUS, TARGET } from '../../../theme/metrics';
import { useSurface } from '../../../theme/useTheme';

const MAIN_BUTTON = {
  loading: [Pause, 'audio.pause'],
  playing: [Pause, 'audio.pause'],
  paused: [Play, 'audio.play'],
  offline: [RefreshCw, 'common.retry'],
} as const;

const SKIPS = {
  recitation: [
    [SkipBack, 'audio.previousVerse'],
    [SkipForward, 'audio.nextVerse'],
  ],
  talk: [
    [RotateCcw, 'audio.back'],
    [RotateCw, 'audio.forward'],
  ],
  radio: null,
  adhan: null,
} as const;

type Props = { kind: Playing['kind']; skips?: boolean; large?: boolean };

/** Back, play and forward. As on any player, they keep their order in Arabic. */
export function Transport({ kind, skips = true, large }: Props) {
  const { t } = useLocale();
  const { heading } = useSurface('bright');
  const status = useNowPlaying(now => now.status);
  const [icon, label] = MAIN_BUTTON[status];

  const [back, forward] = (SKIPS[kind] ?? []).map(
    ([glyph, name], at) =>
      skips && (
        <IconButton
          icon={glyph}
          label={t(name, { seconds: JUMP_SECONDS })}
          onPress={() => skip(at === 0 ? -1 : 1)}
          {...(large && { tone: 'soft', size: 56 })}
        />
      ),
  );
  return (
    <Directed language="en">
      <Row gap={large ? 'xl' : 'none'} justify="center">
        {back}
        <Touch
          label={t(label)}
          aria-busy={status === 'loading'}
          onPress={togglePlayback}
          style={{ borderRadius: RADIUS.pill }}
        >
          <Disc tone="bright" size={large ? 80 : TARGET}>
            {status === 'loading' ? (
              <ActivityIndicator aria-hidden color={heading} size={large ? 'large' : 'small'} />
            ) : (
              <Icon icon={icon} filled={status !== 'offline'} size={large ? 32 : 20} />
            )}
          </Disc>
        </Touch>
        {forward}
      </Row>
    </Directed>
  );
}
