import Calculator from 'lucide-react-native/icons/calculator';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { ASR_SCHOOLS, METHOD_NAMES, methodOf, suggestedMethod } from '../../../features/prayer';
import { useLocale } from '../../../hooks/useLocale';
import { saveSettings, useSetting } from '../../../store/settingsStore';
import { ChoiceRow } from '../ChoiceRow';
import { CustomAnglesRow } from './CustomAnglesRow';

/** The method and Asr school pickers, for a `RowGroup`. The country's usual method comes first. */
export function MethodRows() {
  const { t } = useLocale();
  const chosen = useSetting('method');
  const customAngles = useSetting('customAngles');
  const suggested = suggestedMethod(useSetting('place')?.country ?? null).method;

  const methods = METHOD_NAMES.map((name, value) => {
    const { fajrAngle, isha } = methodOf(value, customAngles);
    const rule =
      'angle' in isha
        ? t('prayer.byAngles', { fajr: fajrAngle, isha: isha.angle })
        : t('prayer.byInterval', { fajr: fajrAngle, minutes: isha.minutes });
    const hint = value === suggested ? t('prayer.suggested', { rule }) : rule;
    return { value, label: t(`prayer.methods.${name}`), hint };
  });

  return (
    <>
      <ChoiceRow
        testID="method"
        icon={Calculator}
        label={t('prayer.method')}
        options={[methods[suggested]!, ...methods.filter(({ value }) => value !== suggested)]}
        value={chosen}
        onChange={method => saveSettings({ method })}
      />
      {METHOD_NAMES[chosen] === 'custom' && <CustomAnglesRow />}
      <ChoiceRow
        testID="asr-school"
        icon={CloudSun}
        label={t('prayer.school')}
        options={ASR_SCHOOLS.map(value => ({
          value,
          label: t(`prayer.schools.${value}`),
          hint: t(`prayer.schoolHints.${value}`),
        }))}
        value={useSetting('asrSchool')}
        onChange={asrSchool => saveSettings({ asrSchool })}
      />
    </>
  );
}
