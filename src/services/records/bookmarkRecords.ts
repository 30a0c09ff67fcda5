import { verseKey, type VerseRef } from '../../features/quran';
import type { Bookmark } from '../../features/reader/bookmark';
import type { RecordReader, RecordWriter } from '../database/records';
import { BOOKMARKS } from '../database/tables';

const AT_VERSE = 'WHERE surah = ? AND ayah = ?';

export const readLatestBookmarks = (records: RecordReader, limit: number) =>
  records.all(BOOKMARKS, 'ORDER BY createdAt DESC, id DESC LIMIT ?', [limit]);

/** The `verseKey` of each bookmark in a run of surahs. */
export const readBookmarkedVerses = async (records: RecordReader, first: number, last: number) =>
  (await records.all(BOOKMARKS, 'WHERE surah BETWEEN ? AND ?', [first, last])).map(verseKey);

/** A verse keeps the bookmark that it has. */
export async function putBookmark(records: RecordWriter, bookmark: Bookmark): Promise<void> {
  const present = await records.all(BOOKMARKS, AT_VERSE, [bookmark.surah, bookmark.ayah]);
  if (present.length === 0) await records.put(BOOKMARKS, bookmark);
}

/** Gives what it removed, for an undo. */
export async function takeBookmark(records: RecordWriter, { surah, ayah }: VerseRef) {
  const [taken] = await records.all(BOOKMARKS, AT_VERSE, [surah, ayah]);
  await records.remove(BOOKMARKS, AT_VERSE, [surah, ayah]);
  return taken;
}
