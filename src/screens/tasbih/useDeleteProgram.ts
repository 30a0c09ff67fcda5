import { FIRST_PROGRAM, withoutTally, type Program } from '../../features/dhikr/tasbih';
import { isAmong } from '../../features/wird/wird';
import { useLocale } from '../../hooks/useLocale';
import { useWird, useWriteToday } from '../../hooks/useWird';
import { deleteOwnProgram } from '../../services/records/tasbihRecords';
import { askToConfirm } from '../../store/dialogStore';
import { reportFailedSave, saveSettings, useSettings } from '../../store/settingsStore';

/** Asks first, and says so if the wird will lose an item with it. */
export function useDeleteProgram() {
  const { t } = useLocale();
  const { refetch } = useWird();
  const write = useWriteToday();

  return async ({ id, name }: Program) => {
    const { data: wird } = await refetch();
    if (!wird) return reportFailedSave();
    const isInWird = isAmong(wird.items, { type: 'tasbih', refId: id });
    const isSure = await askToConfirm({
      tone: 'danger',
      title: t('dhikr.tasbih.deleteTitle', { name }),
      message: t(isInWird ? 'dhikr.tasbih.deleteFromWird' : 'dhikr.tasbih.deleteMessage'),
      action: t('common.delete'),
    });
    if (!isSure || !(await write((records, today) => deleteOwnProgram(records, today, id)))) return;

    const { tasbihProgram, tasbihTallies } = useSettings.getState();
    await saveSettings({
      tasbihProgram: tasbihProgram === id ? FIRST_PROGRAM : tasbihProgram,
      tasbihTallies: withoutTally(tasbihTallies, id),
    });
  };
}
