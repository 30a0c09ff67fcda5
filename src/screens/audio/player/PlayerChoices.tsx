import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Icon } from '../../../components/atoms/Icon';
import type { ChoiceProps } from '../../../components/molecules/Choices';
import { Grid } from '../../../components/molecules/Grid';
import { ChoiceSheet } from '../../../components/organisms/ChoiceSheet';
import type { Playing, Recitation } from '../../../features/audio/playing';
import { SPEEDS } from '../../../features/audio/settings';
import { useClock } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { useSheet, type SheetControls } from '../../../hooks/useSheet';
import { useNowPlaying } from '../../../store/audio/nowPlayingStore';
import { setSleepTimer } from '../../../store/audio/sleepTimer';
import { saveSettings, useSetting } from '../../../store/settingsStore';
import { planSummary } from '../playingLabels';
import { RepeatSheet } from './RepeatSheet';

const SLEEP_MINUTES = [0, 5, 10, 15, 30, 45, 60, 90];

type Face = { icon: LucideIcon; label: string; state: string };
type SheetOf = (sheet: SheetControls) => React.ReactNode;

function Dial({ icon, label, state, children }: Face & { children: SheetOf }) {
  const sheet = useSheet();

  return (
    <>
      <Card
        tone="panel"
        radius="row"
        padding="md"
        gap="none"
        label={`${label}: ${state}`}
        style={{ alignItems: 'center', flexGrow: 1 }}
        onPress={sheet.show}
      >
        <Icon icon={icon} size={20} />
        <AppText variant="label" ink="heading" align="center">
          {label}
        </AppText>
        <AppText variant="caption" ink="accent" align="center">
          {state}
        </AppText>
      </Card>
      {children(sheet)}
    </>
  );
}

function ChoiceDial<T>({ icon, state, ...choice }: Face & ChoiceProps<T>) {
  return (
    <Dial icon={icon} label={choice.label} state={state}>
      {sheet => <ChoiceSheet {...choice} sheet={sheet} />}
    </Dial>
  );
}

function RepeatDial({ recitation }: { recitation: Recitation }) {
  const locale = useLocale();
  return (
    <Dial
      icon={Repeat}
      label={locale.t('audio.repeat.label')}
      state={planSummary(locale, recitation)}
    >
      {sheet => <RepeatSheet recitation={recitation} sheet={sheet} />}
    </Dial>
  );
}

function SpeedDial() {
  const { t } = useLocale();
  const speed = useSetting('playbackSpeed');
  return (
    <ChoiceDial
      icon={Gauge}
      label={t('audio.speed')}
      state={t('audio.times', { value: speed })}
      options={SPEEDS.map(value => ({ value, label: t('audio.times', { value }) }))}
      value={speed}
      onChange={playbackSpeed => saveSettings({ playbackSpeed })}
    />
  );
}

function SleepDial() {
  const { t, format } = useLocale();
  const sleep = useNowPlaying(now => now.sleep);
  const state = useClock(now => {
    if (!sleep) return t('audio.sleep.off');
    const left = Math.min(sleep.minutes * 60, Math.ceil((sleep.at - now) / 1000));
    return left > 0 ? t('audio.timeLeft', { time: format.duration(left) }) : t('audio.sleep.due');
  });
  return (
    <ChoiceDial
      icon={Moon}
      label={t('audio.sleep.label')}
      state={state}
      options={SLEEP_MINUTES.map(count => ({
        value: count,
        label: count ? t('dates.minutes', { count }) : t('audio.sleep.off'),
      }))}
      value={sleep?.minutes ?? 0}
      onChange={minutes => setSleepTimer(minutes || null)}
    />
  );
}

export function PlayerChoices({ playing }: { playing: Playing }) {
  const dials = [
    playing.kind === 'recitation' && <RepeatDial key="repeat" recitation={playing} />,
    playing.kind !== 'radio' && <SpeedDial key="speed" />,
    <SleepDial key="sleep" />,
  ].filter(Boolean);
  return (
    <Grid phone={dials.length} wide={dials.length} gap="sm">
      {dials}
    </Grid>
  );
}
