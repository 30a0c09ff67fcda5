import { BadLink } from '../../components/organisms/BadLink';
import { verseOfKey } from '../../features/quran';
import { themeKey } from '../../features/reflections/themes';
import { useLocale } from '../../hooks/useLocale';
import { useParams } from '../../hooks/useParams';
import { AllReflections } from './AllReflections';
import { ThemeReflections } from './ThemeReflections';
import { VerseReflections } from './VerseReflections';

export function ReflectionsScreen() {
  const { t } = useLocale();
  const { verse: key, tag } = useParams();
  if (tag !== undefined) return <ThemeReflections key={tag} themeKey={themeKey(tag)} />;
  if (key === undefined) return <AllReflections />;
  const verse = verseOfKey(key);
  return verse ? (
    <VerseReflections key={key} verse={verse} />
  ) : (
    <BadLink reason={t('reflections.badVerse')} />
  );
}
