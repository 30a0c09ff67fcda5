import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { ListRow } from '../../components/molecules/ListRow';
import { RowGroup } from '../../components/molecules/Section';
import { ChoiceRow } from '../../components/organisms/ChoiceRow';
import { ReciterRow } from '../../components/organisms/ReciterRow';
import type { Playing, Recitation } from '../../features/audio/playing';
import { SPEEDS } from '../../features/audio/settings';
import { useClock } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useNowPlaying } from '../../store/nowPlaying';
import { saveSettings, useSetting } from '../../store/settingsStore';
import { setSleepTimer } from '../../store/sleepTimer';
import { planSummary } from './playingLabels';
import { RepeatSheet } from './RepeatSheet';

const SLEEP_MINUTES = [0, 5, 10, 15, 30, 45, 60, 90];

function RepeatRow({ recitation }: { recitation: Recitation }) {
  const locale = useLocale();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Repeat}
        title={locale.t('audio.repeat.label')}
        value={planSummary(locale, recitation)}
        onPress={() => setOpen(true)}
      />
      <RepeatSheet recitation={recitation} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

function SpeedRow() {
  const { t } = useLocale();
  return (
    <ChoiceRow
      icon={Gauge}
      label={t('audio.speed')}
      options={SPEEDS.map(value => ({ value, label: t('audio.times', { value }) }))}
      value={useSetting('playbackSpeed')}
      onChange={playbackSpeed => saveSettings({ playbackSpeed })}
    />
  );
}

function SleepRow() {
  const { t, format } = useLocale();
  const sleep = useNowPlaying(now => now.sleep);
  const left = useClock(
    now => sleep && Math.min(sleep.minutes * 60, Math.ceil((sleep.at - now) / 1000)),
  );
  const options = SLEEP_MINUTES.map(count => ({
    value: count,
    label: count ? t('dates.minutes', { count }) : t('audio.sleep.off'),
  }));
  const hint = (seconds: number) =>
    seconds > 0 ? t('audio.sleep.left', { time: format.duration(seconds) }) : t('audio.sleep.due');
  return (
    <ChoiceRow
      icon={Moon}
      label={t('audio.sleep.label')}
      hint={left === null ? undefined : hint(left)}
      options={options}
      value={sleep?.minutes ?? 0}
      onChange={minutes => setSleepTimer(minutes || null)}
    />
  );
}

export function PlayerChoices({ playing }: { playing: Playing }) {
  const isRecitation = playing.kind === 'recitation';
  return (
    <RowGroup>
      {isRecitation && <ReciterRow />}
      {isRecitation && <RepeatRow recitation={playing} />}
      {playing.kind !== 'radio' && <SpeedRow />}
      <SleepRow />
    </RowGroup>
  );
}
