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
import { useRemoveRecord } from '../../hooks/useRemoveRecord';
import { useReturnTo } from '../../hooks/useReturnTo';
import { useServices } from '../../hooks/useServices';
import { PERSONAL_DUAS } from '../../services/database/tables';
import { storePersonalDua } from '../../services/records/duaRecords';
import { PeopleField } from './PeopleField';

export function DuaEditor({ stored }: { stored?: PersonalDua }) {
  const { t, format } = useLocale();
  const { clock } = useServices();
  const removeRecord = useRemoveRecord(PERSONAL_DUAS, t('dhikr.mine.removed'));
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
    if (await discardWith(() => removeRecord(dua.id))) leave();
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
