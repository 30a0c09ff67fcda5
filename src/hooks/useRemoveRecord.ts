import type { Table } from '../services/database/table';
import { readById, removeById } from '../services/records/byId';
import { showToast } from '../store/toastStore';
import { useWrite } from './useRecords';

/** Gives a function that deletes a record and offers to undo that. It gives false if it failed. */
export function useRemoveRecord<Row extends { id: string }>(table: Table<Row>, message: string) {
  const write = useWrite();
  return async (id: string): Promise<boolean> => {
    let undo: (() => unknown) | undefined;
    const isDone = await write(async records => {
      const removed = await readById(records, table, id);
      await removeById(records, table, id);
      if (removed) undo = () => write(later => later.put(table, removed));
    });
    if (isDone && undo) showToast(message, undo);
    return isDone;
  };
}
