import { AppText } from '../../../components/atoms/AppText';
import { Row } from '../../../components/atoms/Flex';
import type { Recitation } from '../../../features/audio/playing';
import { surahOf } from '../../../features/quran/surahs';
import { useLocale } from '../../../hooks/useLocale';
import { usePlayedTime } from '../../../store/audio/nowPlayingStore';
import { seekTo } from '../../../store/audio/playback';
import { moveToVerse } from '../../../store/audio/recitationStore';
import { SeekBar } from './SeekBar';

export function TalkPosition() {
  const { t, format } = useLocale();
  const { position, duration } = usePlayedTime();
  const spoken = t('audio.timeOf', {
    position: format.duration(position),
    duration: format.duration(duration),
  });
  return (
    <SeekBar value={position} min={0} max={duration} step={30} spoken={spoken} onChange={seekTo}>
      {shown => (
        <Row justify="space-between">
          {[shown, duration].map((seconds, at) => (
            <AppText key={at} variant="caption" ink="muted">
              {format.duration(seconds)}
            </AppText>
          ))}
        </Row>
      )}
    </SeekBar>
  );
}

/** Moves by whole verses, over the part of the surah that the plan holds. */
export function VersePosition({ plan, step }: Recitation) {
  const { t } = useLocale();
  const { surah, ayah } = step.verse;
  const { from, to } = plan.range;
  const { verses } = surahOf(surah);
  const labelOf = (shown: number) =>
    shown !== ayah || step.kind === 'verse'
      ? t('audio.verseOf', { ayah: shown, verses })
      : t(step.kind === 'pause' ? 'audio.yourTurn' : 'audio.basmala');
  return (
    <SeekBar
      value={ayah}
      min={from.surah === surah ? from.ayah : 1}
      max={to.surah === surah ? to.ayah : verses}
      step={1}
      spoken={labelOf(ayah)}
      onChange={chosen => moveToVerse({ surah, ayah: chosen })}
    >
      {shown => (
        <AppText variant="caption" ink="muted" align="center">
          {labelOf(shown)}
        </AppText>
      )}
    </SeekBar>
  );
}
