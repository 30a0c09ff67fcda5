import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import { useState } from 'react';
import { CUSTOM_ANGLE_RANGE, parseAngle } from '../../../features/prayer';
import { useLocale } from '../../../hooks/useLocale';
import { useSheet } from '../../../hooks/useSheet';
import { saveSettings, useSetting } from '../../../store/settingsStore';
import { TextField } from '../../atoms/TextField';
import { ListRow } from '../../molecules/ListRow';
import { Sheet } from '../Sheet';

function AngleField({ prayer }: { prayer: 'fajr' | 'isha' }) {
  const { t, format } = useLocale();
  const angles = useSetting('customAngles');
  const [typed, setTyped] = useState(format.digits(angles[prayer]));

  function type(text: string) {
    setTyped(text);
    const angle = parseAngle(text);
    if (angle !== null) void saveSettings({ customAngles: { ...angles, [prayer]: angle } });
  }
  return (
    <TextField
      label={t('prayer.angleOf', { prayer: t(`common.prayers.${prayer}`) })}
      inputMode="decimal"
      value={typed}
      onChangeText={type}
      error={parseAngle(typed) === null ? t('prayer.badAngle', CUSTOM_ANGLE_RANGE) : null}
    />
  );
}

/** The custom method's two angles. Each is saved as soon as what is typed is valid. */
export function CustomAnglesRow() {
  const { t } = useLocale();
  const sheet = useSheet();

  return (
    <>
      <ListRow
        icon={DraftingCompass}
        title={t('prayer.angles')}
        value={t('prayer.byAngles', useSetting('customAngles'))}
        onPress={sheet.show}
      />
      <Sheet {...sheet.props} title={t('prayer.angles')} caption={t('prayer.anglesHint')}>
        <AngleField prayer="fajr" />
        <AngleField prayer="isha" />
      </Sheet>
    </>
  );
}
