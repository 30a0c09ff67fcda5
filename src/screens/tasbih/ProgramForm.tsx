import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { NumberField } from '../../components/molecules/NumberField';
import { ReorderButtons } from '../../components/molecules/ReorderButtons';
import { Section } from '../../components/molecules/Section';
import { Screen } from '../../components/organisms/Screen';
import {
  draftOf,
  finishedDraft,
  withNewStep,
  type StepDraft,
} from '../../features/dhikr/programDraft';
import { PROGRAM_LIMITS, type OwnProgram } from '../../features/dhikr/tasbih';
import { momentOf } from '../../features/values';
import { useLeaveQuestion } from '../../hooks/useLeaveQuestion';
import { useLocale } from '../../hooks/useLocale';
import { useWrite } from '../../hooks/useRecords';
import { useReturnTo } from '../../hooks/useReturnTo';
import { useServices } from '../../hooks/useServices';
import { TASBIH_PROGRAMS } from '../../services/database/tables';
import { shifted } from '../../utils/lists';
import { WordsField } from './WordsField';

export function ProgramForm({ stored }: { stored?: OwnProgram }) {
  const { t } = useLocale();
  const { clock } = useServices();
  const write = useWrite();
  const leave = useReturnTo('/tasbih/programs');
  const [untouched] = useState(() => draftOf(stored));
  const [name, setName] = useState(untouched.name);
  const [steps, setSteps] = useState(untouched.steps);
  const [isChecked, setChecked] = useState(false);
  const isSaved = useRef(false);
  const finished = finishedDraft({ name, steps });

  const question = {
    title: t('dhikr.builder.leaveTitle'),
    message: t('dhikr.builder.leaveMessage'),
    action: t('dhikr.builder.leave'),
  };
  const isEdited = name !== untouched.name || steps !== untouched.steps;
  useLeaveQuestion(isEdited, question, () => isSaved.current);

  async function save() {
    setChecked(true);
    if (!finished || isSaved.current) return;
    const program = { id: uuid(), createdAt: momentOf(clock.now()), ...stored, ...finished };
    isSaved.current = await write(records => records.put(TASBIH_PROGRAMS, program));
    if (isSaved.current) leave();
  }
  const changeStep = (key: number, changes: Partial<StepDraft>) =>
    setSteps(steps.map(step => (step.key === key ? { ...step, ...changes } : step)));

  const footer = (
    <>
      {isChecked && !finished && (
        <AppText variant="small" ink="error" align="center">
          {t('dhikr.builder.unfinished')}
        </AppText>
      )}
      <Button title={t('common.save')} onPress={save} />
    </>
  );
  return (
    <Screen narrow title={t(stored ? 'dhikr.builder.edit' : 'dhikr.builder.new')} footer={footer}>
      <WordsField field="name" value={name} onChangeText={setName} isChecked={isChecked} />
      {steps.map(({ key, phrase, count }, at) => {
        const title = t('dhikr.builder.step', { step: at + 1 });
        const buttons = (
          <ReorderButtons
            name={title}
            index={at}
            length={steps.length}
            onMove={by => setSteps(shifted(steps, at, by))}
            onRemove={
              steps.length > 1 ? () => setSteps(steps.filter(step => step.key !== key)) : undefined
            }
          />
        );
        return (
          <Card key={key} padding="lg" role="group" label={title}>
            <Section title={title} action={buttons}>
              <WordsField
                field="phrase"
                autoFocus={untouched.steps.every(step => step.key !== key)}
                value={phrase}
                onChangeText={typed => changeStep(key, { phrase: typed })}
                isChecked={isChecked}
              />
              <NumberField
                label={t('dhikr.builder.count')}
                value={count}
                onChange={typed => changeStep(key, { count: typed })}
                min={1}
                max={PROGRAM_LIMITS.count}
              />
            </Section>
          </Card>
        );
      })}
      {steps.length < PROGRAM_LIMITS.steps ? (
        <Button
          kind="soft"
          icon={Plus}
          title={t('dhikr.builder.addStep')}
          onPress={() => setSteps(withNewStep)}
        />
      ) : (
        <AppText ink="muted" align="center">
          {t('dhikr.builder.full', { most: PROGRAM_LIMITS.steps })}
        </AppText>
      )}
    </Screen>
  );
}
