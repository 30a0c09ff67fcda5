import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Image from 'lucide-react-native/icons/image';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Flex';
import { withQuery, type AppPath } from '../../features/links';
import { verseIndex, verseKey, type VerseRef } from '../../features/quran';
import { useCopy } from '../../hooks/useCopy';
import { useLocale } from '../../hooks/useLocale';
import type { SheetControls } from '../../hooks/useSheet';
import { useQuranText } from '../../hooks/useTexts';
import { playFromVerse } from '../../store/audio/recitationStore';
import { openPath } from '../../store/navigator';
import { useBookmarkedVerses, useSetBookmark } from './useBookmarks';
import { useReflectedVerses } from './useReflectedVerses';

const GROW = { flexGrow: 1 };

type Props = { verse: VerseRef; sheet: SheetControls };

export function VerseActions({ verse, sheet: { closing, closeThen } }: Props) {
  const { t, format } = useLocale();
  const key = verseKey(verse);
  const isBookmarked = useBookmarkedVerses(verse.surah).includes(key);
  const hasReflections = useReflectedVerses().has(key);
  const text = useQuranText().data?.[verseIndex(verse)];
  const setBookmark = useSetBookmark();
  const copy = useCopy();
  const soft = { compact: true, kind: 'soft', style: GROW } as const;
  const leaveFor = (path: AppPath) => () => closeThen(() => openPath(path));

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
        onPress={leaveFor(withQuery('/reflections/write', verse))}
      />
      <Button
        {...soft}
        icon={Image}
        title={t('reader.actions.card')}
        onPress={leaveFor(`/cards?verse=${key}`)}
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
          onPress={leaveFor(`/reflections?verse=${key}`)}
        />
      )}
    </Row>
  );
}
