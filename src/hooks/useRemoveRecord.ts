import type { Table } from '../services/database/table';
import { showToast } from '../store/toastStore';
import { useWrite } from './useRecords';

/** Gives a function that deletes a record and offers to undo that. It gives false if it failed. */
export function useRemoveRecord<Row extends { id: string }>(table: Table<Row>, message: string) {
  const write = useWrite();
  return async (id: string): Promise<boolean> => {
    let removed: Row[] = [];
    const isDone = await write(async records => {
      removed = await records.all(table, 'WHERE id = ?', [id]);
      await records.remove(table, 'WHERE id = ?', [id]);
    });
    const undo = () => write(records => records.put(table, removed));
    if (isDone && removed.length > 0) showToast(message, undo);
    return isDone;
  };
}
