import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { IconButton } from '../../components/atoms/IconButton';
import { NumberForm } from '../../components/molecules/NumberForm';
import { Sheet } from '../../components/organisms/Sheet';
import { LONGEST_INTERVAL } from '../../features/hifz/settings';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { saveSettings, useSetting } from '../../store/settingsStore';

export function CeilingButton() {
  const { t } = useLocale();
  const saved = useSetting('hifzCeilingDays');
  const sheet = useSheet();
  const save = async (hifzCeilingDays: number) =>
    (await saveSettings({ hifzCeilingDays })) && sheet.close();

  return (
    <>
      <IconButton icon={SlidersHorizontal} label={t('hifz.ceiling.title')} onPress={sheet.show} />
      <Sheet {...sheet.props} title={t('hifz.ceiling.title')}>
        <NumberForm
          label={t('hifz.ceiling.field')}
          hintOf={() => t('hifz.ceiling.hint')}
          initial={saved}
          min={1}
          max={LONGEST_INTERVAL}
          action={t('common.save')}
          onSubmit={save}
        />
      </Sheet>
    </>
  );
}
