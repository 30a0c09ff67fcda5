import type { PersonalDua } from '../../features/dhikr/personalDua';
import type { Day } from '../../features/time';
import type { RecordReader, RecordWriter } from '../database/records';
import { DUA_FAVOURITES, PERSONAL_DUAS, TASBIH_PROGRAMS } from '../database/tables/dhikr';
import { removeFromWird } from './wirdRecords';

export const readOwnPrograms = (records: RecordReader) =>
  records.all(TASBIH_PROGRAMS, 'ORDER BY createdAt');

export async function deleteOwnProgram(records: RecordWriter, today: Day, id: string) {
  await records.remove(TASBIH_PROGRAMS, 'WHERE id = ?', [id]);
  await removeFromWird(records, today, { type: 'tasbih', refId: id });
}

export const readFavouriteDuas = async (records: RecordReader) =>
  (await records.all(DUA_FAVOURITES)).map(({ duaId }) => duaId);

export const setFavouriteDua = (records: RecordWriter, duaId: string, isFavourite: boolean) =>
  isFavourite
    ? records.put(DUA_FAVOURITES, { duaId })
    : records.remove(DUA_FAVOURITES, 'WHERE duaId = ?', [duaId]);

export const readPersonalDuas = (records: RecordReader, limit: number) =>
  records.all(PERSONAL_DUAS, 'ORDER BY createdAt DESC LIMIT ?', [limit]);

export const readPersonalDua = async (records: RecordReader, id: string) =>
  (await records.all(PERSONAL_DUAS, 'WHERE id = ?', [id]))[0] ?? null;

export const deletePersonalDua = (records: RecordWriter, id: string) =>
  records.remove(PERSONAL_DUAS, 'WHERE id = ?', [id]);

/** A du'a with no words and no names is not kept. */
export const storePersonalDua = (records: RecordWriter, dua: PersonalDua) =>
  dua.text.trim() === '' && dua.people.length === 0
    ? deletePersonalDua(records, dua.id)
    : records.put(PERSONAL_DUAS, dua);
