import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { AppText } from '../../components/atoms/AppText';
import { IconButton } from '../../components/atoms/IconButton';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { ReciterRow } from '../../components/organisms/quran/ReciterRow';
import { Sheet } from '../../components/organisms/Sheet';
import { verseKey, type VerseRef } from '../../features/quran';
import type { ReadingMode } from '../../features/reader/position';
import { useLocale } from '../../hooks/useLocale';
import { ReadingOptions } from '../../components/organisms/quran/ReadingOptions';
import { openPath } from '../../store/navigator';
import { useBookmarkedVerses, useSetBookmark } from './useBookmarks';
import { useSheet } from '../../hooks/useSheet';

type Props = { mode: ReadingMode; verse: VerseRef; onSwitchMode: () => void };

function BookmarkSwitch({ verse }: Pick<Props, 'verse'>) {
  const { t, format } = useLocale();
  const setBookmark = useSetBookmark();
  return (
    <SwitchRow
      icon={Bookmark}
      title={t('reader.actions.bookmark')}
      hint={format.verse(verse)}
      value={useBookmarkedVerses(verse.surah).includes(verseKey(verse))}
      onChange={isWanted => setBookmark(verse, isWanted)}
    />
  );
}

/** The two buttons that end the header in both modes: the other mode, and the ⋯ sheet. */
export function ReaderMenu({ mode, verse, onSwitchMode }: Props) {
  const { t } = useLocale();
  const sheet = useSheet();
  const other = mode === 'mushaf' ? 'verse' : 'mushaf';
  return (
    <>
      <IconButton
        icon={other === 'verse' ? TextQuote : BookOpen}
        label={t(`reader.modes.${other}`)}
        onPress={onSwitchMode}
      />
      <IconButton icon={Ellipsis} label={t('reader.menu.title')} onPress={sheet.show} />
      <Sheet {...sheet.props} title={t('reader.menu.title')}>
        <ReadingOptions mode={mode}>
          <ReciterRow onPress={() => sheet.closeThen(() => openPath('/audio/reciters'))} />
          <BookmarkSwitch verse={verse} />
        </ReadingOptions>
        <AppText variant="small" ink="muted">
          {t('reader.menu.tip')}
        </AppText>
      </Sheet>
    </>
  );
}
