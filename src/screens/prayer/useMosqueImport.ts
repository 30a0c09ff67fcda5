import { useState } from 'react';
import { FileFault } from '../../features/prayer/mosque/fileFault';
import { LARGEST_CSV_BYTES, readMosqueCsv } from '../../features/prayer/mosque/readMosqueCsv';
import { YEARS, type Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../store/settingsStore';

export type Draft = ReturnType<typeof readMosqueCsv> & { fileName: string };

const LONGEST_QUOTE = 40;

const quoted = (value = '') =>
  value.length > LONGEST_QUOTE ? `${value.slice(0, LONGEST_QUOTE)}…` : value;

/** Picks and reads a timetable file. Nothing is stored: the result is a draft, or a refusal. */
export function useMosqueImport(today: Day) {
  const { t } = useLocale();
  const { files } = useServices();
  const asrSchool = useSetting('asrSchool');
  const [result, setResult] = useState<Draft | FileFault | null>(null);

  async function pick() {
    try {
      const file = await files.pick();
      if (!file) return;
      const text = file.bytes <= LARGEST_CSV_BYTES ? await file.text() : null;
      if (text === null || text.length > LARGEST_CSV_BYTES) throw new FileFault('tooLarge');
      const fileName = file.name;
      setResult({ ...readMosqueCsv(text, { fileName, today, asrSchool }), fileName });
    } catch (error) {
      setResult(error instanceof FileFault ? error : new FileFault('unreadable'));
    }
  }

  const sentenceOf = ({ reason, where: { row, value, name } }: FileFault) =>
    t(`prayer.mosque.faults.${reason}`, {
      ...YEARS,
      row,
      value: quoted(value),
      prayer: name && t(`common.prayers.${name}`),
    });

  return {
    draft: result instanceof FileFault ? null : result,
    refusal: result instanceof FileFault ? sentenceOf(result) : null,
    pick,
    discard: () => setResult(null),
  };
}
