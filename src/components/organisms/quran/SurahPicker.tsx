import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { findSurahs } from '../../../features/search/findSurahs';
import { useLocale } from '../../../hooks/useLocale';
import { useSheet } from '../../../hooks/useSheet';
import { ChoiceList } from '../../molecules/ChoiceList';
import { ListRow } from '../../molecules/ListRow';
import { NoMatches } from '../../molecules/NoMatches';
import { SearchField } from '../../molecules/SearchField';
import { Sheet } from '../Sheet';

type Props = {
  label: string;
  value: number;
  onChange: (surah: number) => void;
};

function SurahChoices(choice: Props) {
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
export function SurahPicker({ label, value, onChange }: Props) {
  const { format } = useLocale();
  const sheet = useSheet();

  return (
    <>
      <ListRow
        tone="card"
        icon={BookOpen}
        title={label}
        value={format.surah(value)}

        onPress={sheet.show}
      />
      <Sheet {...sheet.props} title={label}>
        <SurahChoices label={label} value={value} onChange={sheet.closing(onChange)} />
      </Sheet>
    </>
  );
}
