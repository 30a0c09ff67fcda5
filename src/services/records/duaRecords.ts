import type { PersonalDua } from '../../features/dhikr/personalDua';
import type { RecordReader, RecordWriter } from '../database/records';
import { DUA_FAVOURITES, PERSONAL_DUAS } from '../database/tables';
import { readById, removeById } from './byId';

export const readFavouriteDuas = async (records: RecordReader) =>
  (await records.all(DUA_FAVOURITES)).map(({ duaId }) => duaId);

export const setFavouriteDua = (records: RecordWriter, duaId: string, isFavourite: boolean) =>
  isFavourite
    ? records.put(DUA_FAVOURITES, { duaId })
    : records.remove(DUA_FAVOURITES, 'WHERE duaId = ?', [duaId]);

export const readPersonalDuas = (records: RecordReader, limit: number) =>
  records.all(PERSONAL_DUAS, 'ORDER BY createdAt DESC LIMIT ?', [limit]);

export const readPersonalDua = (records: RecordReader, id: string) =>
  readById(records, PERSONAL_DUAS, id);

/** A du'a with no words and no names is not kept. */
export const storePersonalDua = (records: RecordWriter, dua: PersonalDua) =>
  dua.text.trim() === '' && dua.people.length === 0
    ? removeById(records, PERSONAL_DUAS, dua.id)
    : records.put(PERSONAL_DUAS, dua);
