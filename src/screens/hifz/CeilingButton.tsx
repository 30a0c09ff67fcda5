import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { NumberField } from '../../components/molecules/NumberField';
import { Sheet } from '../../components/organisms/Sheet';
import { LONGEST_INTERVAL } from '../../features/hifz/settings';
import { useLocale } from '../../hooks/useLocale';
import { saveSettings, useSetting } from '../../store/settingsStore';

export function CeilingButton() {
  const { t } = useLocale();
  const saved = useSetting('hifzCeilingDays');
  const [open, setOpen] = useState(false);
  const [days, setDays] = useState<number | null>(saved);

  function ask() {
    setDays(saved);
    setOpen(true);
  }
  async function save() {
    if (await saveSettings({ hifzCeilingDays: days! })) setOpen(false);
  }
  return (
    <>
      <IconButton icon={SlidersHorizontal} label={t('hifz.ceiling.title')} onPress={ask} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('hifz.ceiling.title')}>
        <NumberField
          label={t('hifz.ceiling.field')}
          hint={t('hifz.ceiling.hint')}
          value={days}
          onChange={setDays}
          min={1}
          max={LONGEST_INTERVAL}
        />
        <Button title={t('common.save')} disabled={days === null} onPress={save} />
      </Sheet>
    </>
  );
}
