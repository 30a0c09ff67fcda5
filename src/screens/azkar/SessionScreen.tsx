import { BadLink } from '../../components/organisms/BadLink';
import { WaitingScreen } from '../../components/organisms/WaitingScreen';
import { isFinished } from '../../features/dhikr/azkarSession';
import type { AzkarSet } from '../../features/texts';
import { useAzkarSession } from '../../hooks/useAzkarSession';
import { useLocale } from '../../hooks/useLocale';
import { useParams } from '../../hooks/useParams';
import { useAzkarSets } from '../../hooks/useTexts';
import { SessionFinished } from './SessionFinished';
import { SessionReader } from './SessionReader';
import { useSessionControls } from './useSessionControls';

function OpenSession({ set }: { set: AzkarSet }) {
  const session = useAzkarSession(set);
  const Stage = isFinished(set, session) ? SessionFinished : SessionReader;
  return <Stage set={set} session={session} controls={useSessionControls(set)} />;
}

export function SessionScreen() {
  const { t } = useLocale();
  const { category } = useParams();
  const sets = useAzkarSets();
  const set = sets.data?.find(({ id }) => id === category);

  if (set) return <OpenSession key={set.id} set={set} />;
  if (sets.data) return <BadLink reason={t('dhikr.azkar.unknown')} />;
  return <WaitingScreen title={t('worship.tools.azkar.title')} reads={[sets]} />;
}
