import BookOpen from 'lucide-react-native/icons/book-open';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column, Row } from '../../components/atoms/Flex';
import { Tag } from '../../components/atoms/Tag';
import { RecitedText } from '../../components/organisms/dhikr/RecitedText';
import { VerseTafsir, VerseTranslation } from '../../components/organisms/quran/VerseMeaning';
import { QuranText } from '../../components/organisms/script/QuranText';
import { Sheet } from '../../components/organisms/Sheet';
import type { HadithExcerpt, Proof } from '../../features/learn';
import type { QuranCitation } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';
import type { SheetControls } from '../../hooks/useSheet';
import { useVersePath } from '../../hooks/useVersePath';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { range } from '../../utils/numbers';
import { proofLabel } from './proofLabel';

type Shown = { title: string; sheet: SheetControls };

function HadithSheet({ hadith, sheet, title }: Shown & { hadith: HadithExcerpt }) {
  const { t, language } = useLocale();
  const { narrator, setting, source } = hadith;
  const speaker = narrator
    ? t('learn.source.narratedBy', { name: narrator[language] })
    : t('learn.source.prophetSaid');
  const grade = source.grade
    ? t('learn.source.graded', { grade: t(`sources.grades.${source.grade}`) })
    : t('learn.source.inSahih');

  return (
    <Sheet {...sheet.props} title={title} caption={speaker}>
      {setting && (
        <AppText variant="label" ink="accent">
          {setting[language]}
        </AppText>
      )}
      <RecitedText text={hadith} align="start" />
      {language === 'en' && <AppText>{hadith.english}</AppText>}
      <Row>
        <Tag tone="gold" text={grade} />
      </Row>
      <AppText variant="small" ink="muted">
        {t('learn.source.excerpt')}
      </AppText>
    </Sheet>
  );
}

function VerseSheet({ cited, sheet, title }: Shown & { cited: QuranCitation }) {
  const { t, language } = useLocale();
  const translator = t(`reader.translations.${useSetting('translationEdition')}`);
  const versePath = useVersePath();
  const { surah, ayah: first, toAyah: last = first } = cited;
  const Meaning = language === 'en' ? VerseTranslation : VerseTafsir;
  const leave = () => sheet.closeThen(() => openPath(versePath(cited)));

  return (
    <Sheet {...sheet.props} title={title} caption={language === 'en' ? translator : undefined}>
      {range(first, last).map(ayah => (
        <Column key={ayah} gap="sm">
          <QuranText verse={{ surah, ayah }} />
          <Meaning verse={{ surah, ayah }} />
        </Column>
      ))}
      <Button kind="soft" icon={BookOpen} title={t('learn.source.openVerse')} onPress={leave} />
    </Sheet>
  );
}

export function SourceSheet({ proof, sheet }: Omit<Shown, 'title'> & { proof: Proof }) {
  const title = proofLabel(useLocale(), proof);
  return 'arabic' in proof ? (
    <HadithSheet sheet={sheet} title={title} hadith={proof} />
  ) : (
    <VerseSheet sheet={sheet} title={title} cited={proof.source} />
  );
}
