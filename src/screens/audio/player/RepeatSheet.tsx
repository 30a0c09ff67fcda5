import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Chips } from '../../../components/molecules/Choices';
import { Notice } from '../../../components/molecules/Notice';
import { NumberField } from '../../../components/molecules/NumberField';
import { Section } from '../../../components/molecules/Section';
import { SwitchRow } from '../../../components/molecules/SwitchRow';
import { VersePicker } from '../../../components/organisms/quran/VersePicker';
import { Sheet } from '../../../components/organisms/Sheet';
import type { Recitation } from '../../../features/audio/playing';
import {
  draftOf,
  MOST_REPEATS,
  planOf,
  REPEAT_SCOPES,
  runsBackwards,
  type RepeatDraft,
} from '../../../features/audio/repeatDraft';
import { REPEAT_PAUSES } from '../../../features/audio/settings';
import { useLocale } from '../../../hooks/useLocale';
import type { SheetControls } from '../../../hooks/useSheet';
import { changePlan } from '../../../store/audio/recitationStore';
import { saveSettings, useSetting } from '../../../store/settingsStore';

type Props = { recitation: Recitation; sheet: SheetControls };

function PauseChoice() {
  const { t } = useLocale();
  return (
    <Section title={t('audio.repeat.pause')}>
      <Chips
        label={t('audio.repeat.pause')}
        options={REPEAT_PAUSES.map(value => ({
          value,
          label: value ? t('audio.repeat.seconds', { value }) : t('audio.repeat.noPause'),
        }))}
        value={useSetting('repeatPause')}
        onChange={repeatPause => saveSettings({ repeatPause })}
      />
    </Section>
  );
}

export function RepeatSheet({ recitation, sheet }: Props) {
  const { t, format } = useLocale();
  const { open } = sheet.props;
  const fresh = () => ({ ...draftOf(recitation.plan, recitation.step.verse), open });
  const [draft, setDraft] = useState(fresh);
  if (draft.open !== open) setDraft(open ? fresh() : { ...draft, open });
  const change = (part: Partial<RepeatDraft>) => setDraft({ ...draft, ...part });
  const { scope, isEndless } = draft;
  const plan = planOf(draft);

  const end = (name: 'from' | 'to') => (
    <VersePicker
      label={t(`audio.repeat.${name}`)}
      value={draft[name]}
      onChange={verse => change({ [name]: verse })}
    />
  );
  const count = (name: 'takes' | 'rounds') => (
    <NumberField
      label={t(`audio.repeat.${name}`)}
      value={draft[name]}
      onChange={times => change({ [name]: times })}
      min={1}
      max={MOST_REPEATS}
    />
  );

  return (
    <Sheet {...sheet.props} title={t('audio.repeat.label')} caption={format.verse(draft.verse)}>
      <Chips
        label={t('audio.repeat.scope')}
        options={REPEAT_SCOPES.map(value => ({ value, label: t(`audio.repeat.scopes.${value}`) }))}
        value={scope}
        onChange={chosen => change({ scope: chosen })}
      />
      {scope === 'range' && end('from')}
      {scope === 'range' && end('to')}
      {runsBackwards(draft) && <Notice tone="danger" message={t('audio.repeat.backwards')} />}
      {scope !== 'verse' && count('takes')}
      {scope !== 'onward' && !isEndless && count('rounds')}
      {scope !== 'onward' && (
        <SwitchRow
          tone="card"
          title={t('audio.repeat.endless')}
          value={isEndless}
          onChange={on => change({ isEndless: on })}
        />
      )}
      <PauseChoice />
      <Button
        title={t('audio.repeat.apply')}
        disabled={!plan}
        onPress={sheet.closing(() => changePlan(plan!))}
      />
    </Sheet>
  );
}
