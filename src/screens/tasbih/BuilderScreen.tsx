import { BadLink } from '../../components/organisms/BadLink';
import { WaitingScreen } from '../../components/organisms/WaitingScreen';
import { useLocale } from '../../hooks/useLocale';
import { useParams } from '../../hooks/useParams';
import { useOwnPrograms } from '../../hooks/usePrograms';
import { ProgramForm } from './ProgramForm';

export function BuilderScreen() {
  const { t } = useLocale();
  const { id } = useParams();
  const programs = useOwnPrograms();
  const stored = programs.data?.find(program => program.id === id);

  if (!id || stored) return <ProgramForm key={id} stored={stored} />;
  if (programs.data) return <BadLink reason={t('dhikr.tasbih.unknown')} />;
  return <WaitingScreen narrow title={t('dhikr.builder.edit')} reads={[programs]} />;
}
