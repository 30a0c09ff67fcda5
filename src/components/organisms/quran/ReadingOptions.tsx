import Baseline from 'lucide-react-native/icons/baseline';
import Languages from 'lucide-react-native/icons/languages';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { TRANSLATIONS } from '../../../features/quran';
import type { ReadingMode } from '../../../features/reader/position';
import { PAPER_CHOICES } from '../../../features/reader/settings';
import { tafsirLanguage } from '../../../features/reader/tafsir';
import { TEXT_SIZES } from '../../../features/settings/generalSettings';
import { useLocale } from '../../../hooks/useLocale';
import { useShowsTranslation, useTafsirEdition } from '../../../hooks/useMeaning';
import { saveSettings, useSetting } from '../../../store/settingsStore';
import { Card } from '../../atoms/Card';
import { Chips, Segmented } from '../../molecules/Choices';
import { Section } from '../../molecules/Section';
import { SwitchRow } from '../../molecules/SwitchRow';

const SWITCH_ICONS = { redVowels: Baseline, translationShown: Languages, tafsirShown: ScrollText };

function SettingSwitch({ name, value }: { name: keyof typeof SWITCH_ICONS; value: boolean }) {
  const { t } = useLocale();
  return (
    <SwitchRow
      icon={SWITCH_ICONS[name]}
      title={t(`reader.menu.${name}`)}
      value={value}
      onChange={value => saveSettings({ [name]: value })}
    />
  );
}

type Props = {
  /** The mushaf leaves out what changes only verse mode. */
  mode?: ReadingMode;
  /** Further rows, under the switches. */
  children?: React.ReactNode;
};

/** The reading settings, as blocks for a column: in the ⋯ sheet and in Settings. */
export function ReadingOptions({ mode = 'verse', children }: Props) {
  const { t, format } = useLocale();
  const tafsir = useTafsirEdition();
  const showsTranslation = useShowsTranslation();
  const showsTafsir = useSetting('tafsirShown');
  const size = useSetting('verseSize');
  return (
    <>
      <Card padding="xs" gap="none">
        <SettingSwitch name="redVowels" value={useSetting('redVowels')} />
        {mode === 'verse' && <SettingSwitch name="translationShown" value={showsTranslation} />}
        {mode === 'verse' && <SettingSwitch name="tafsirShown" value={showsTafsir} />}
        {children}
      </Card>
      <Section title={t('reader.menu.paper')}>
        <Segmented
          label={t('reader.menu.paper')}
          options={PAPER_CHOICES.map(value => ({ value, label: t(`reader.papers.${value}`) }))}
          value={useSetting('paper')}
          onChange={paper => saveSettings({ paper })}
        />
      </Section>
      {mode === 'verse' && (
        <Section title={t('reader.menu.size')}>
          <Segmented
            label={t('reader.menu.size')}
            options={TEXT_SIZES.map(value => ({ value, label: format.percent(value / 100) }))}
            value={size}
            onChange={verseSize => saveSettings({ verseSize })}
          />
        </Section>
      )}
      <Section title={t('reader.menu.translation')}>
        <Chips
          label={t('reader.menu.translation')}
          options={TRANSLATIONS.map(value => ({ value, label: t(`reader.translations.${value}`) }))}
          value={useSetting('translationEdition')}
          onChange={translationEdition =>
            saveSettings({ translationEdition, translationShown: true })
          }
        />
      </Section>
      <Section title={t('reader.menu.tafsir')}>
        <Chips
          label={t('reader.menu.tafsir')}
          options={tafsir.bundled.map(value => ({
            value,
            label: t(`reader.inLanguage.${tafsirLanguage(value)}`, {
              name: t(`reader.tafsirs.${value}`),
            }),
          }))}
          value={tafsir.edition}
          onChange={tafsirEdition => saveSettings({ tafsirEdition, tafsirShown: true })}
        />
      </Section>
    </>
  );
}
