import { v4 as uuid } from 'uuid';
import type { VerseRef } from '../../features/quran';
import type { Bookmark } from '../../features/reader/bookmark';
import { placeOf } from '../../features/reader/position';
import { momentOf } from '../../features/values';
import { useLocale } from '../../hooks/useLocale';
import { useRecords, useWrite } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { BOOKMARKS } from '../../services/database/tables';
import {
  putBookmark,
  readBookmarkedVerses,
  takeBookmark,
} from '../../services/records/bookmarkRecords';
import { showToast } from '../../store/toastStore';

const NONE: string[] = [];

/** The `verseKey` of each bookmark in a surah, or in a run of them. */
export const useBookmarkedVerses = (first: number, last = first): string[] =>
  useRecords(['bookmarkedVerses', first, last], [BOOKMARKS], records =>
    readBookmarkedVerses(records, first, last),
  ).data ?? NONE;

/** Gives a function that adds a verse's bookmark, or removes it with an offer to undo. */
export function useSetBookmark() {
  const { t, format } = useLocale();
  const { clock } = useServices();
  const write = useWrite();
  const put = (bookmark: Bookmark) => write(records => putBookmark(records, bookmark));

  async function add(verse: VerseRef) {
    const isSaved = await put({ id: uuid(), ...placeOf(verse), createdAt: momentOf(clock.now()) });
    if (isSaved) showToast(t('reader.bookmarks.added', { verse: format.verse(verse) }));
  }
  async function remove(verse: VerseRef) {
    let taken: Bookmark | undefined;
    const isSaved = await write(async records => (taken = await takeBookmark(records, verse)));
    if (isSaved && taken) showToast(t('reader.bookmarks.removed'), () => void put(taken!));
  }
  return (verse: VerseRef, isWanted: boolean) => (isWanted ? add(verse) : remove(verse));
}
