import { useMemo } from 'react';
import { withQuery, type AppPath } from '../../features/links';
import { SURAHS } from '../../features/quran';
import { lastReadingMode, versePath } from '../../features/reader/position';
import type { Activity } from '../../features/wird/wird';
import { joinReads } from '../../hooks/joinReads';
import { useLocale } from '../../hooks/useLocale';
import { usePrograms } from '../../hooks/usePrograms';
import { useAzkarSets, useDuas } from '../../hooks/useTexts';
import { programSummary } from '../../i18n/labels/programSummary';
import { useSettings } from '../../store/settingsStore';

export type NamedActivity = Activity & {
  title: string;
  hint: string;
  path: AppPath;
};

/** Everything that a wird can hold, with its name and the screen where it is done. */
export function useActivities() {
  const locale = useLocale();
  const azkar = useAzkarSets();
  const programs = usePrograms();
  const duas = useDuas();
  const mode = useSettings(lastReadingMode);

  const activities = useMemo((): NamedActivity[] | undefined => {
    if (!azkar.data || !programs.data || !duas.data) return undefined;
    const { t, language } = locale;
    return [
      ...azkar.data.map<NamedActivity>(({ id, title, items }) => ({
        type: 'adhkar',
        refId: id,
        title: title[language],
        hint: t('dhikr.azkar.size', { count: items.length }),
        path: `/azkar/${id}`,
      })),
      ...SURAHS.map<NamedActivity>(({ number, name, verses }) => ({
        type: 'surah',
        refId: String(number),
        title: t('common.surah', { name: name[language] }),
        hint: t('common.verses', { count: verses }),
        path: versePath(mode, { surah: number, ayah: 1 }, '1'),
      })),
      ...programs.data.map<NamedActivity>(program => ({
        type: 'tasbih',
        refId: program.id,
        title: program.name,
        hint: programSummary(locale, program),
        path: withQuery('/tasbih', { program: program.id }),
      })),
      ...duas.data.duas.map<NamedActivity>(dua => ({
        type: 'dua',
        refId: dua.id,
        title: dua.title[language],
        hint: t('dhikr.wird.kinds.dua'),
        path: withQuery('/duas', { id: dua.id }),
      })),
    ];
  }, [azkar.data, programs.data, duas.data, mode, locale]);

  return joinReads([azkar, programs, duas], activities);
}
