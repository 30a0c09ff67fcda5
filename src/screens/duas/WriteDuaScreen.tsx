import { useState } from 'react';
import { BadLink } from '../../components/organisms/BadLink';
import { WaitingScreen } from '../../components/organisms/WaitingScreen';
import type { PersonalDua } from '../../features/dhikr/personalDua';
import { useLocale } from '../../hooks/useLocale';
import { useParams } from '../../hooks/useParams';
import { useRecords } from '../../hooks/useRecords';
import { PERSONAL_DUAS } from '../../services/database/tables';
import { readPersonalDua } from '../../services/records/duaRecords';
import { DuaEditor } from './DuaEditor';

function StoredDua({ id }: { id: string }) {
  const { t } = useLocale();
  const read = useRecords(['personalDua', id], [PERSONAL_DUAS], records =>
    readPersonalDua(records, id),
  );
  // The editor starts from a fresh read, and stays open when emptying it removes the record.
  const [opened, setOpened] = useState<PersonalDua | null>();
  if (opened === undefined && read.isSuccess && !read.isStale) setOpened(read.data);

  if (opened) return <DuaEditor stored={opened} />;
  if (opened === null) return <BadLink reason={t('dhikr.duas.unknown')} />;
  return <WaitingScreen narrow title={t('dhikr.mine.edit')} reads={[read]} />;
}

export function WriteDuaScreen() {
  const { id } = useParams();
  return id ? <StoredDua key={id} id={id} /> : <DuaEditor />;
}
