import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { surahOf, type VerseRef } from '../../../features/quran';
import { findSurahs } from '../../../features/reader/findSurahs';
import { useLocale } from '../../../hooks/useLocale';
import { Column } from '../../atoms/Flex';
import { ListRow } from '../../molecules/ListRow';
import { NoMatches } from '../../molecules/NoMatches';
import { NumberField } from '../../molecules/NumberField';
import { SearchField } from '../../molecules/SearchField';
import { ChoiceList } from '../ChoiceRow';
import { Sheet } from '../Sheet';

type SurahProps = {
  label: string;
  value: number;
  onChange: (surah: number) => void;
  testID?: string;
};

function SurahChoices(choice: SurahProps) {
  const { t, format } = useLocale();
  const [query, setQuery] = useState('');
  const options = findSurahs(query).map(({ number }) => ({
    value: number,
    label: t('reader.numberedSurah', { number, name: format.surah(number) }),
  }));
  return (
    <>
      <SearchField label={t('reader.findSurah')} value={query} onChangeText={setQuery} />
      {options.length > 0 ? <ChoiceList {...choice} options={options} /> : <NoMatches />}
    </>
  );
}

/** A form's row for a surah, which opens a list that can be searched. */
export function SurahPicker({ label, value, onChange, testID }: SurahProps) {
  const { format } = useLocale();
  const [open, setOpen] = useState(false);
  function choose(surah: number) {
    setOpen(false);
    onChange(surah);
  }
  return (
    <>
      <ListRow
        tone="card"
        icon={BookOpen}
        title={label}
        value={format.surah(value)}
        testID={testID}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <SurahChoices label={label} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}

type Props = {
  /** Tells two pickers of one form apart, such as "From" and "To". */
  label?: string;
  value: VerseRef | null;
  /** Gets null while the typed ayah is not one of the surah's, as `NumberField` does. */
  onChange: (verse: VerseRef | null) => void;
  testID?: string;
};

/** A form's field for a surah and an ayah. Choosing another surah starts at its first ayah. */
export function VersePicker({ label, value, onChange, testID }: Props) {
  const { t } = useLocale();
  const [surah, setSurah] = useState(value?.surah ?? 1);
  if (value && value.surah !== surah) setSurah(value.surah);
  const named = (part: string) => (label ? `${label}: ${part}` : part);

  return (
    <Column gap="md" testID={testID}>
      <SurahPicker
        label={named(t('reader.surah'))}
        value={surah}
        onChange={chosen => chosen !== value?.surah && onChange({ surah: chosen, ayah: 1 })}
      />
      <NumberField
        key={surah}
        label={named(t('reader.ayah'))}
        value={value?.ayah ?? null}
        onChange={ayah => onChange(ayah === null ? null : { surah, ayah })}
        min={1}
        max={surahOf(surah).verses}
      />
    </Column>
  );
}
