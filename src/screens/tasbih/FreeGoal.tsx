import { Segmented } from '../../components/molecules/Choices';
import { NumberForm } from '../../components/molecules/NumberForm';
import { Sheet } from '../../components/organisms/Sheet';
import { PROGRAM_LIMITS } from '../../features/dhikr/tasbih';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { saveSettings, useSetting } from '../../store/settingsStore';

const USUAL_GOALS = [33, 100, 1000];
const OTHER = 0;

export function FreeGoal() {
  const { t, format } = useLocale();
  const goal = useSetting('tasbihGoal');
  const sheet = useSheet();
  const label = t('dhikr.tasbih.goal');
  const save = (tasbihGoal: number) => saveSettings({ tasbihGoal });

  return (
    <>
      <Segmented
        waitsForPress
        label={label}
        options={[
          ...USUAL_GOALS.map(value => ({ value, label: format.digits(value) })),
          { value: OTHER, label: t('dhikr.tasbih.otherGoal') },
        ]}
        value={USUAL_GOALS.includes(goal) ? goal : OTHER}
        onChange={chosen => (chosen === OTHER ? sheet.show() : save(chosen))}
      />
      <Sheet {...sheet.props} title={label}>
        <NumberForm
          hideLabel
          label={label}
          initial={goal}
          min={1}
          max={PROGRAM_LIMITS.count}
          action={t('common.done')}
          onSubmit={sheet.closing(save)}
        />
      </Sheet>
    </>
  );
}
