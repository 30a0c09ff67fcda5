import { Segmented } from '../../components/molecules/Choices';
import { NumberField } from '../../components/molecules/NumberField';
import { SurahPicker } from '../../components/organisms/quran/SurahPicker';
import { VersePicker } from '../../components/organisms/quran/VersePicker';
import { JUZ, PAGES, surahRange, type VerseRange, type VerseRef } from '../../features/quran';
import { useLocale } from '../../hooks/useLocale';

const WAYS = ['verses', 'surah', 'page', 'juz'] as const;

type Choice = { way: (typeof WAYS)[number]; surah: number } & Record<
  'from' | 'to',
  VerseRef | null
> &
  Record<'firstPage' | 'lastPage' | 'juz', number | null>;

export const FIRST_CHOICE: Choice = {
  way: 'verses',
  ...surahRange(1),
  surah: 1,
  firstPage: 1,
  lastPage: 1,
  juz: JUZ.count,
};

/** Null while a field is not valid. The range may still run backwards. */
export function chosenVerses({
  way,
  from,
  to,
  surah,
  firstPage,
  lastPage,
  juz,
}: Choice): VerseRange | null {
  switch (way) {
    case 'verses':
      return from && to && { from, to };
    case 'surah':
      return surahRange(surah);
    case 'page':
      return firstPage && lastPage
        ? { from: PAGES.range(firstPage).from, to: PAGES.range(lastPage).to }
        : null;
    case 'juz':
      return juz ? JUZ.range(juz) : null;
  }
}

type Props = { choice: Choice; onChange: (changes: Partial<Choice>) => void };

export function PortionFields({ choice, onChange }: Props) {
  const { t } = useLocale();
  const { way, from, to, firstPage, lastPage } = choice;
  const pageLimits = { min: 1, max: PAGES.count };

  // The end follows the start, so that one surah or one page takes a single choice.
  function startAtVerse(verse: VerseRef | null) {
    const isOtherSurah = verse && verse.surah !== (from ?? to)?.surah;
    onChange({ from: verse, to: isOtherSurah ? surahRange(verse.surah).to : to });
  }
  function startAtPage(page: number | null) {
    const isOnePage = !firstPage || !lastPage || firstPage === lastPage;
    onChange({
      firstPage: page,
      lastPage: page && (isOnePage || page > lastPage) ? page : lastPage,
    });
  }

  return (
    <>
      <Segmented
        label={t('hifz.form.way')}
        options={WAYS.map(value => ({ value, label: t(`hifz.form.ways.${value}`) }))}
        value={way}
        onChange={chosen => onChange({ way: chosen })}
      />
      {way === 'verses' && (
        <>
          <VersePicker label={t('hifz.form.from')} value={from} onChange={startAtVerse} />
          <VersePicker
            label={t('hifz.form.to')}
            value={to}
            onChange={verse => onChange({ to: verse })}
          />
        </>
      )}
      {way === 'surah' && (
        <SurahPicker
          label={t('reader.surah')}
          value={choice.surah}
          onChange={surah => onChange({ surah })}
        />
      )}
      {way === 'page' && (
        <>
          <NumberField
            {...pageLimits}
            label={t('hifz.form.firstPage')}
            value={firstPage}
            onChange={startAtPage}
          />
          <NumberField
            {...pageLimits}
            label={t('hifz.form.lastPage')}
            value={lastPage}
            onChange={page => onChange({ lastPage: page })}
          />
        </>
      )}
      {way === 'juz' && (
        <NumberField
          label={t('hifz.form.juz')}
          value={choice.juz}
          onChange={juz => onChange({ juz })}
          min={1}
          max={JUZ.count}
        />
      )}
    </>
  );
}
