import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Image from 'lucide-react-native/icons/image';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useCallback, useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Flex';
import { Section } from '../../components/molecules/Section';
import { Sheet } from '../../components/organisms/Sheet';
import { withQuery, type AppPath } from '../../features/links';
import { JUZ, PAGES, verseIndex, verseKey, type VerseRef } from '../../features/quran';
import { useContent } from '../../hooks/useContent';
import { useCopy } from '../../hooks/useCopy';
import { useLocale } from '../../hooks/useLocale';
import { useReflectedVerses } from './useReflectedVerses';
import { useServices } from '../../hooks/useServices';
import { loadQuranText } from '../../services/content/quranText';
import { playFromVerse } from '../../store/audio/recitationStore';
import { useSetting } from '../../store/settingsStore';
import { useBookmarkedVerses, useSetBookmark } from './useBookmarks';
import { useSheet } from '../../hooks/useSheet';
import { VerseTafsir, VerseTranslation } from '../../components/organisms/quran/VerseMeaning';

const GROW = { flexGrow: 1 };

type ActionsProps = { verse: VerseRef; close: (next?: AppPath) => void };

function VerseActions({ verse, close }: ActionsProps) {
  const { t, format } = useLocale();
  const key = verseKey(verse);
  const isBookmarked = useBookmarkedVerses(verse.surah).includes(key);
  const hasReflections = useReflectedVerses().has(key);
  const text = useContent(['quranText'], loadQuranText).data?.[verseIndex(verse)];
  const setBookmark = useSetBookmark();
  const copy = useCopy();
  const soft = { compact: true, kind: 'soft', style: GROW } as const;
  const closing = (act: () => unknown) => () => {
    close();
    return act();
  };

  return (
    <Row wrap gap="sm">
      <Button
        {...soft}
        kind="primary"
        icon={Play}
        title={t('reader.actions.play')}
        onPress={closing(() => playFromVerse(verse))}
      />
      <Button
        {...soft}
        icon={Bookmark}
        title={t(`reader.actions.${isBookmarked ? 'unbookmark' : 'bookmark'}`)}
        onPress={closing(() => setBookmark(verse, !isBookmarked))}
      />
      <Button
        {...soft}
        icon={Pencil}
        title={t('reader.actions.reflect')}
        onPress={() => close(withQuery('/reflections/write', verse))}
      />
      <Button
        {...soft}
        icon={Image}
        title={t('reader.actions.card')}
        onPress={() => close(`/cards?verse=${key}`)}
      />
      <Button
        {...soft}
        icon={Copy}
        title={t('common.copy')}
        disabled={!text}
        onPress={closing(() => copy(`${text}\n${format.verse(verse)}`))}
      />
      {hasReflections && (
        <Button
          {...soft}
          icon={NotebookPen}
          title={t('reader.actions.reflections')}
          onPress={() => close(`/reflections?verse=${key}`)}
        />
      )}
    </Row>
  );
}

/** The sheet of a verse's actions and meaning. `hold` opens it, and `held` is its verse meanwhile. */
export function useVerseSheet() {
  const { t, format } = useLocale();
  const { haptics } = useServices();
  const edition = useSetting('translationEdition');
  const [verse, setVerse] = useState<VerseRef>();
  const { show, close, props } = useSheet();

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
      caption={[
        t('common.page', { page: PAGES.of(verse) }),
        t('common.juz', { juz: JUZ.of(verse) }),
      ].join(t('common.separator'))}
    >
      <VerseActions verse={verse} close={close} />
      <Section title={t(`reader.translations.${edition}`)}>
        <VerseTranslation verse={verse} />
      </Section>
      <VerseTafsir verse={verse} />
    </Sheet>
  );
  return { hold, held: props.open ? verse : undefined, sheet };
}
