import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { TextField } from '../../components/atoms/TextField';
import { SaveState } from '../../components/molecules/SaveState';
import { Screen } from '../../components/organisms/Screen';
import {
  DUA_LIMITS,
  peopleProblem,
  withNames,
  type PersonalDua,
} from '../../features/dhikr/personalDua';
import { momentOf } from '../../features/values';
import { useAutosave } from '../../hooks/useAutosave';
import { useLocale } from '../../hooks/useLocale';
import { useWrite } from '../../hooks/useRecords';
import { useReturnTo } from '../../hooks/useReturnTo';
import { useServices } from '../../hooks/useServices';
import { deletePersonalDua, storePersonalDua } from '../../services/records/duaRecords';
import { askToConfirm } from '../../store/dialogStore';
import { PeopleField } from './PeopleField';

export function DuaEditor({ stored }: { stored?: PersonalDua }) {
  const { t, format } = useLocale();
  const { clock } = useServices();
  const write = useWrite();
  const leave = useReturnTo('/duas/mine');
  const [dua] = useState(
    () => stored ?? { id: uuid(), text: '', people: [], createdAt: momentOf(clock.now()) },
  );
  const { draft, change, status, retry, discardWith } = useAutosave({
    initial: { text: dua.text, people: dua.people, typed: '' },
    accepts: ({ text, people, typed }) =>
      text.length <= DUA_LIMITS.text && !peopleProblem(withNames(people, typed)),
    store: (records, { text, people, typed }) =>
      storePersonalDua(records, { ...dua, text, people: withNames(people, typed) }),
  });

  async function remove() {
    const question = { title: t('dhikr.mine.deleteTitle'), message: t('dhikr.mine.deleteMessage') };
    if (!(await askToConfirm({ ...question, tone: 'danger', action: t('common.delete') }))) return;
    if (await discardWith(() => write(records => deletePersonalDua(records, dua.id)))) leave();
  }

  const lengthFault =
    draft.text.length > DUA_LIMITS.text
      ? t('dhikr.tooLong', { most: format.grouped(DUA_LIMITS.text) })
      : null;

  return (
    <Screen
      narrow
      title={t(stored ? 'dhikr.mine.edit' : 'dhikr.mine.write')}
      actions={
        (stored || status !== 'untouched') && (
          <IconButton icon={Trash} label={t('common.delete')} onPress={remove} />
        )
      }
      footer={
        <>
          {/* Under so long a text, the field's own message is out of sight. */}
          {lengthFault && (
            <AppText aria-hidden variant="small" ink="error" align="center">
              {lengthFault}
            </AppText>
          )}
          <Button title={t('common.done')} onPress={leave} />
        </>
      }
    >
      <TextField
        multiline
        label={t('dhikr.mine.text')}
        value={draft.text}
        onChangeText={text => change({ text })}
        error={lengthFault}
      />
      <PeopleField people={draft.people} typed={draft.typed} onChange={change} />
      <SaveState status={status} retry={retry} />
    </Screen>
  );
}
