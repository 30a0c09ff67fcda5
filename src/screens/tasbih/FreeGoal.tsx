import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Segmented } from '../../components/molecules/Choices';
import { NumberField } from '../../components/molecules/NumberField';
import { Sheet } from '../../components/organisms/Sheet';
import { PROGRAM_LIMITS } from '../../features/dhikr/tasbih';
import { useLocale } from '../../hooks/useLocale';
import { saveSettings, useSetting } from '../../store/settingsStore';

const USUAL_GOALS = [33, 100, 1000];
const OTHER = 0;

export function FreeGoal() {
  const { t, format } = useLocale();
  const goal = useSetting('tasbihGoal');
  const [isTyping, setTyping] = useState(false);
  const [typed, setTyped] = useState<number | null>(goal);
  const label = t('dhikr.tasbih.goal');

  function choose(tasbihGoal: number) {
    setTyping(tasbihGoal === OTHER);
    if (tasbihGoal === OTHER) setTyped(goal);
    else void saveSettings({ tasbihGoal });
  }
  return (
    <>
      <Segmented
        label={label}
        options={[
          ...USUAL_GOALS.map(value => ({ value, label: format.digits(value) })),
          { value: OTHER, label: t('dhikr.tasbih.otherGoal') },
        ]}
        value={USUAL_GOALS.includes(goal) ? goal : OTHER}
        onChange={choose}
      />
      <Sheet open={isTyping} onClose={() => setTyping(false)} title={label}>
        <NumberField
          hideLabel
          label={label}
          value={typed}
          onChange={setTyped}
          min={1}
          max={PROGRAM_LIMITS.count}
        />
        <Button title={t('common.done')} disabled={!typed} onPress={() => typed && choose(typed)} />
      </Sheet>
    </>
  );
}
