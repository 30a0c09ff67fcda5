import AudioLines from 'lucide-react-native/icons/audio-lines';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { AppText } from '../../components/atoms/AppText';
import { Disc } from '../../components/atoms/Disc';
import { Icon } from '../../components/atoms/Icon';
import { ListRow, type ListRowProps } from '../../components/molecules/ListRow';
import type { Playing } from '../../features/audio/playing';
import { useLocale } from '../../hooks/useLocale';
import { useNowPlaying } from '../../store/audio/nowPlayingStore';
import { togglePlayback } from '../../store/audio/playback';
import { useTheme } from '../../theme/useTheme';

export type PlayableProps = Pick<
  ListRowProps,
  'title' | 'hint' | 'actions' | 'children' | 'testID'
> & {
  /** Whether this row's item is what the player holds. */
  isHeld: (playing: Playing) => boolean;
  onPlay: () => void;
  /** Stands in the disc in place of the play sign. */
  badge?: string;
};

const STATUS_ICONS = { loading: Hourglass, playing: AudioLines, paused: Pause, offline: WifiOff };

/** A row that starts its item, and from then on pauses, resumes or retries it. */
export function PlayableRow({ isHeld, onPlay, badge, children, ...row }: PlayableProps) {
  const { t } = useLocale();
  const { isCramped } = useTheme();
  const status = useNowPlaying(now => (now.playing && isHeld(now.playing) ? now.status : null));

  function press() {
    if (!status) onPlay();
    // The second tap of a double tap must not pause what the first has started.
    else if (status !== 'loading') togglePlayback();
  }
  const disc = (
    <Disc size={40} tone={status ? 'emerald' : undefined}>
      {badge && !status ? (
        <AppText variant="cell" ink="heading">
          {badge}
        </AppText>
      ) : (
        <Icon
          icon={status ? STATUS_ICONS[status] : Play}
          ink={status ? 'accent' : 'heading'}
          size={18}
        />
      )}
    </Disc>
  );

  return (
    <ListRow
      {...row}
      tone={status ? 'gold' : 'card'}
      onPress={press}
      trailing={null}
      leading={!isCramped && disc}
    >
      {status && (
        <AppText variant="caption" ink="accent" aria-live="polite">
          {t(`audio.status.${status}`)}
        </AppText>
      )}
      {children}
    </ListRow>
  );
}
