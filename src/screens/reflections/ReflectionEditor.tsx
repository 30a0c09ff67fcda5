import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef } from 'react';
import { Column } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { TextField } from '../../components/atoms/TextField';
import { Grid } from '../../components/molecules/Grid';
import { SaveState } from '../../components/molecules/SaveState';
import { Screen } from '../../components/organisms/Screen';
import {
  isBlank,
  limitPassed,
  writtenOf,
  type Draft,
  type Written,
} from '../../features/reflections/draft';
import { REFLECTION_LIMITS } from '../../features/reflections/reflection';
import { momentOf } from '../../features/values';
import { useAutosave } from '../../hooks/useAutosave';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useLocale } from '../../hooks/useLocale';
import { useSetParams } from '../../hooks/useParams';
import { useRemoveRecord } from '../../hooks/useRemoveRecord';
import { useServices } from '../../hooks/useServices';
import { REFLECTIONS } from '../../services/database/tables';
import { storeReflection } from '../../services/records/reflectionRecords';
import { goBack } from '../../store/navigator';
import { ThemeField } from './ThemeField';
import { VersePanel } from './VersePanel';

type Props = {
  start: Written;
  isNew: boolean;
  known: string[];
  /** Asks to be opened anew, because another editor or a restore may have changed the record. */
  onStale: () => void;
};

export function ReflectionEditor({ start, isNew, known, onStale }: Props) {
  const { t, format } = useLocale();
  const { clock } = useServices();
  const navigation = useNavigation();
  const setParams = useSetParams();
  const removeRecord = useRemoveRecord(REFLECTIONS, t('reflections.removed'));
  const { id } = start;

  function problemWith(draft: Draft) {
    const written = writtenOf(draft, known);
    return !isNew && isBlank(written) ? 'blank' : limitPassed(written);
  }
  const { draft, change, status, retry, discardWith } = useAutosave<Draft>({
    initial: { ...start, typedTheme: '' },
    accepts: unsaved => !problemWith(unsaved),
    store: (records, unsaved) =>
      storeReflection(records, { ...writtenOf(unsaved, known), updatedAt: momentOf(clock.now()) }),
  });

  const isBegun = status !== 'untouched';
  useEffect(() => {
    if (isNew && isBegun) setParams({ id });
  }, [isNew, isBegun, id, setParams]);

  const isInFront = useIsInFront();
  const wasCovered = useRef(false);
  useEffect(() => {
    if (isInFront && wasCovered.current && (!isBegun || status === 'saved')) onStale();
    wasCovered.current = !isInFront;
  }, [isInFront, isBegun, status, onStale]);

  const leave = () => navigation.isFocused() && goBack();
  async function remove() {
    if (await discardWith(() => removeRecord(id))) leave();
  }

  const problem = problemWith(draft);
  const error =
    problem &&
    t(`reflections.problems.${problem}`, {
      most: problem !== 'blank' && format.grouped(REFLECTION_LIMITS[problem]),
      length: format.grouped(draft.text.length),
    });
  const isInThemes = problem === 'theme' || problem === 'themes';

  return (
    <Screen
      title={t('reflections.editor.title')}
      actions={
        <>
          {(!isNew || isBegun) && (
            <IconButton icon={Trash} label={t('common.delete')} onPress={remove} />
          )}
          <IconButton icon={Check} tone="emerald" label={t('common.done')} onPress={leave} />
        </>
      }
    >
      <Grid gap="xl">
        <VersePanel verse={start} />
        <Column gap="xl">
          <Column gap="sm">
            <TextField
              multiline
              autoFocus={isNew}
              label={t('reflections.editor.text')}
              placeholder={t('reflections.editor.prompt')}
              value={draft.text}
              onChangeText={text => change({ text })}
              error={isInThemes ? null : error}
            />
            <SaveState status={status} retry={retry} />
          </Column>
          <ThemeField
            draft={draft}
            known={known}
            error={isInThemes ? error : null}
            onChange={change}
          />
        </Column>
      </Grid>
    </Screen>
  );
}
