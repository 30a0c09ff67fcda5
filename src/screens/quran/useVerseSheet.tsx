import { useCallback, useState } from 'react';
import { Section } from '../../components/molecules/Section';
import { VerseTafsir, VerseTranslation } from '../../components/organisms/quran/VerseMeaning';
import { Sheet } from '../../components/organisms/Sheet';
import { JUZ, PAGES, type VerseRef } from '../../features/quran';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { useSetting } from '../../store/settingsStore';
import { VerseActions } from './VerseActions';

/** The sheet of a verse's actions and meaning. `hold` opens it, and `held` is its verse meanwhile. */
export function useVerseSheet() {
  const { t, format, language } = useLocale();
  const { haptics } = useServices();
  const edition = useSetting('translationEdition');
  const [verse, setVerse] = useState<VerseRef>();
  const controls = useSheet();
  const { show, props } = controls;

  const hold = useCallback(
    (held: VerseRef) => {
      haptics.pulse('light');
      setVerse(held);
      show();
    },
    [haptics, show],
  );

  const sheet = verse && (
    <Sheet
      {...props}
      title={format.verse(verse)}
      caption={format.facts(
        t('common.page', { page: PAGES.of(verse) }),
        t('common.juz', { juz: JUZ.of(verse) }),
      )}
    >
      <VerseActions verse={verse} sheet={controls} />
      {language === 'ar' && <VerseTafsir verse={verse} />}
      <Section title={t(`reader.translations.${edition}`)}>
        <VerseTranslation verse={verse} />
      </Section>
      {language === 'en' && <VerseTafsir verse={verse} />}
    </Sheet>
  );
  return { hold, held: props.open ? verse : undefined, sheet };
}
