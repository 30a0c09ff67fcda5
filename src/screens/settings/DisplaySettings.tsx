import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import { Segmented } from '../../components/molecules/Choices';
import { RowGroup, Section } from '../../components/molecules/Section';
import { ChoiceRow } from '../../components/organisms/ChoiceRow';
import {
  DIGIT_STYLES,
  HOUR_CYCLES,
  TEXT_SIZES,
  THEMES,
} from '../../features/settings/generalSettings';
import { LANGUAGES } from '../../features/values';
import { useLocale } from '../../hooks/useLocale';
import { saveSettings, useSetting } from '../../store/settingsStore';

export function DisplaySettings() {
  const { t, format, language } = useLocale();
  return (
    <>
      <Section title={t('settings.language')}>
        <Segmented
          label={t('settings.language')}
          options={LANGUAGES.map(value => ({ value, label: t(`settings.languages.${value}`) }))}
          value={language}
          onChange={chosen => saveSettings({ language: chosen })}
        />
      </Section>
      <Section title={t('settings.theme')}>
        <Segmented
          label={t('settings.theme')}
          options={THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
          value={useSetting('theme')}
          onChange={theme => saveSettings({ theme })}
        />
      </Section>
      <RowGroup title={t('settings.display')}>
        <ChoiceRow
          icon={ALargeSmall}
          label={t('settings.textSize')}
          options={TEXT_SIZES.map(value => ({ value, label: format.percent(value / 100) }))}
          value={useSetting('textSize')}
          onChange={textSize => saveSettings({ textSize })}
        />
        <ChoiceRow
          icon={Hash}
          label={t('settings.digits')}
          options={DIGIT_STYLES.map(value => ({
            value,
            label: t(`settings.digitStyles.${value}`),
          }))}
          value={useSetting('digits')}
          onChange={digits => saveSettings({ digits })}
        />
        <ChoiceRow
          icon={Clock}
          label={t('settings.clock')}
          options={HOUR_CYCLES.map(value => ({ value, label: t('settings.hours', { value }) }))}
          value={useSetting('hourCycle')}
          onChange={hourCycle => saveSettings({ hourCycle })}
        />
      </RowGroup>
    </>
  );
}
