import Baseline from 'lucide-react-native/icons/baseline';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Languages from 'lucide-react-native/icons/languages';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { IconButton } from '../../components/atoms/IconButton';
import { Chips, Segmented } from '../../components/molecules/Choices';
import { Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { ReciterRow } from '../../components/organisms/ReciterRow';
import { Sheet } from '../../components/organisms/Sheet';
import { TRANSLATIONS, verseKey, type VerseRef } from '../../features/quran';
import type { ReadingMode } from '../../features/reader/position';
import { PAPER_CHOICES } from '../../features/reader/settings';
import { tafsirLanguage } from '../../features/reader/tafsir';
import { TEXT_SIZES } from '../../features/settings/generalSettings';
import { useLocale } from '../../hooks/useLocale';
import { saveSettings, useSetting } from '../../store/settingsStore';
import { useBookmarkedVerses, useSetBookmark } from './useBookmarks';
import { useSheet } from './useSheet';
import { useTafsirEdition } from './VerseMeaning';

type Props = { mode: ReadingMode; verse: VerseRef };

const SWITCH_ICONS = { redVowels: Baseline, translationShown: Languages, tafsirShown: ScrollText };

function SettingSwitch({ name }: { name: keyof typeof SWITCH_ICONS }) {
  const { t } = useLocale();
  return (
    <SwitchRow
      icon={SWITCH_ICONS[name]}
      title={t(`reader.menu.${name}`)}
      value={useSetting(name)}
      onChange={value => saveSettings({ [name]: value })}
    />
  );
}

function ReaderOptions({ mode, verse, onReciter }: Props & { onReciter: () => void }) {
  const { t, format } = useLocale();
  const setBookmark = useSetBookmark();
  const tafsir = useTafsirEdition();
  const size = useSetting('verseSize');
  return (
    <>
      <Card padding="xs" gap="none">
        <SwitchRow
          icon={Bookmark}
          title={t('reader.actions.bookmark')}
          hint={format.verse(verse)}
          value={useBookmarkedVerses(verse.surah).includes(verseKey(verse))}
          onChange={isWanted => setBookmark(verse, isWanted)}
        />
        <SettingSwitch name="redVowels" />
        {mode === 'verse' && <SettingSwitch name="translationShown" />}
        {mode === 'verse' && <SettingSwitch name="tafsirShown" />}
        <ReciterRow onPress={onReciter} />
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
      <AppText variant="small" ink="muted">
        {t('reader.menu.tip')}
      </AppText>
    </>
  );
}

/** The two buttons that end the header in both modes: the other mode, and the ⋯ sheet. */
export function ReaderMenu({ mode, verse, onSwitchMode }: Props & { onSwitchMode: () => void }) {
  const { t } = useLocale();
  const sheet = useSheet();
  const other = mode === 'mushaf' ? 'verse' : 'mushaf';
  return (
    <>
      <IconButton
        icon={other === 'verse' ? TextQuote : BookOpen}
        label={t(`reader.modes.${other}`)}
        onPress={onSwitchMode}
      />
      <IconButton icon={Ellipsis} label={t('reader.menu.title')} onPress={sheet.show} />
      <Sheet {...sheet.props} title={t('reader.menu.title')}>
        <ReaderOptions mode={mode} verse={verse} onReciter={() => sheet.close('/audio/reciters')} />
      </Sheet>
    </>
  );
}
