import PenLine from 'lucide-react-native/icons/pen-line';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Loaded } from '../../components/molecules/Loaded';
import { ListScreen } from '../../components/organisms/ListScreen';
import { withQuery } from '../../features/links';
import { verseKey, type VerseRef } from '../../features/quran';
import { useLocale } from '../../hooks/useLocale';
import { readOnVerse } from '../../services/records/reflectionRecords';
import { openPath } from '../../store/navigator';
import { REFLECTION_ROWS } from './ReflectionCard';
import { useReflections } from './useReflections';
import { VersePanel } from './VersePanel';

export function VerseReflections({ verse }: { verse: VerseRef }) {
  const { t } = useLocale();
  const query = useReflections(['verse', verseKey(verse)], records => readOnVerse(records, verse));
  const none = (
    <AppText ink="muted" align="center">
      {t('reflections.noneOnVerse')}
    </AppText>
  );
  return (
    <ListScreen
      {...REFLECTION_ROWS}
      narrow
      columns={{ phone: 1, wide: 1 }}
      title={t('reflections.title')}
      items={query.data ?? []}
      empty={<Loaded query={query}>{() => none}</Loaded>}
    >
      <VersePanel verse={verse} />
      <Button
        icon={PenLine}
        title={t('reflections.write')}
        onPress={() => openPath(withQuery('/reflections/write', verse))}
      />
    </ListScreen>
  );
}
