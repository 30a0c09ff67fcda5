import { FIRST_PROGRAM, withoutTally, type Program } from '../../features/dhikr/tasbih';
import { isAmong } from '../../features/wird/wird';
import { useLocale } from '../../hooks/useLocale';
import { useWird, useWriteToday } from '../../hooks/useWird';
import {
  deleteOwnProgram,
  restoreOwnProgram,
  type DeletedProgram,
} from '../../services/records/tasbihRecords';
import { askToConfirm } from '../../store/dialogStore';
import { reportFailedSave, saveSettings, useSettings } from '../../store/settingsStore';
import { showToast } from '../../store/toastStore';

/** Takes a program and its count off the counter, and gives a function that puts them back. */
function takeOffCounter(id: string) {
  const { tasbihProgram, tasbihTallies } = useSettings.getState();
  const wasInUse = tasbihProgram === id;
  const tally = tasbihTallies.filter(({ programId }) => programId === id);
  void saveSettings({
    ...(wasInUse && { tasbihProgram: FIRST_PROGRAM }),
    tasbihTallies: withoutTally(tasbihTallies, id),
  });
  return () =>
    saveSettings({
      ...(wasInUse && { tasbihProgram: id }),
      tasbihTallies: withoutTally(useSettings.getState().tasbihTallies, id).concat(tally),
    });
}

/** Gives a function that deletes a program and offers Undo. It asks first if the wird uses it. */
export function useDeleteProgram() {
  const { t } = useLocale();
  const { refetch } = useWird();
  const write = useWriteToday();

  return async ({ id, name }: Program) => {
    const { data: wird } = await refetch();
    if (!wird) return reportFailedSave();
    const isSure =
      !isAmong(wird.items, { type: 'tasbih', refId: id }) ||
      (await askToConfirm({
        tone: 'danger',
        title: t('dhikr.tasbih.deleteTitle', { name }),
        message: t('dhikr.tasbih.deleteFromWird'),
        action: t('common.delete'),
      }));
    if (!isSure) return;

    let deleted = null as DeletedProgram | null;
    const isDone = await write(async (records, today) => {
      deleted = await deleteOwnProgram(records, today, id);
    });
    if (!isDone || !deleted) return;
    const putBack = takeOffCounter(id);
    showToast(t('dhikr.tasbih.removed', { name }), async () => {
      if (await write((records, today) => restoreOwnProgram(records, today, deleted!)))
        await putBack();
    });
  };
}
