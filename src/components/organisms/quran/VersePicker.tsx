import { useState } from 'react';
import { surahOf, type VerseRef } from '../../../features/quran';
import { useLocale } from '../../../hooks/useLocale';
import { Column } from '../../atoms/Flex';
import { NumberField } from '../../molecules/NumberField';
import { SurahPicker } from './SurahPicker';

type Props = {
  /** Tells two pickers of one form apart, such as "From" and "To". */
  label?: string;
  value: VerseRef | null;
  /** Gets null while the typed ayah is not one of the surah's, as `NumberField` does. */
  onChange: (verse: VerseRef | null) => void;
};

/** A form's field for a surah and an ayah. Choosing another surah starts at its first ayah. */
export function VersePicker({ label, value, onChange }: Props) {
  const { t } = useLocale();
  const [surah, setSurah] = useState(value?.surah ?? 1);
  if (value && value.surah !== surah) setSurah(value.surah);
  const named = (part: string) => (label ? `${label}: ${part}` : part);

  return (
    <Column gap="md">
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
