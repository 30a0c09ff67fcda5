import BookOpen from 'lucide-react-native/icons/book-open';
import { useRef } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column, Row } from '../../components/atoms/Flex';
import { Tag } from '../../components/atoms/Tag';
import { QuranText } from '../../components/organisms/script/QuranText';
import { RecitedText } from '../../components/organisms/dhikr/RecitedText';
import { Sheet } from '../../components/organisms/Sheet';
import type { HadithExcerpt, Proof } from '../../features/learn';
import type { QuranCitation } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';
import { useVersePath } from '../../hooks/useVersePath';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { range } from '../../utils/numbers';
import { VerseTafsir, VerseTranslation } from '../../components/organisms/quran/VerseMeaning';
import { proofLabel } from './proofLabel';

type Shown = { title: string; open: boolean; onClose: () => void };

function HadithSheet({ hadith, ...sheet }: Shown & { hadith: HadithExcerpt }) {
  const { t, language } = useLocale();
  const { narrator, setting, source } = hadith;
  const speaker = narrator
    ? t('learn.source.narratedBy', { name: narrator[language] })
    : t('learn.source.prophetSaid');
  const grade = source.grade
    ? t('learn.source.graded', { grade: t(`sources.grades.${source.grade}`) })
    : t('learn.source.inSahih');

  return (
    <Sheet {...sheet} caption={speaker}>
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

function VerseSheet({ cited, ...sheet }: Shown & { cited: QuranCitation }) {
  const { t, language } = useLocale();
  const translator = t(`reader.translations.${useSetting('translationEdition')}`);
  const versePath = useVersePath();
  const isLeaving = useRef(false);
  const { surah, ayah: first, toAyah: last = first } = cited;
  const Meaning = language === 'en' ? VerseTranslation : VerseTafsir;

  function leave() {
    isLeaving.current = true;
    sheet.onClose();
  }
  function follow() {
    if (isLeaving.current) openPath(versePath(cited));
    isLeaving.current = false;
  }
  return (
    <Sheet {...sheet} caption={language === 'en' ? translator : undefined} onClosed={follow}>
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

export function SourceSheet({ proof, ...sheet }: Omit<Shown, 'title'> & { proof: Proof }) {
  const title = proofLabel(useLocale(), proof);
  return 'arabic' in proof ? (
    <HadithSheet {...sheet} title={title} hadith={proof} />
  ) : (
    <VerseSheet {...sheet} title={title} cited={proof.source} />
  );
}
