import type { Khatma } from '../../features/khatma/khatma';
import { abandoned, endingOn, readUpTo } from '../../features/khatma/progress';
import type { Day } from '../../features/time';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useWrite } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { storeKhatma } from '../../services/records/khatmaRecords';
import { showToast } from '../../store/toastStore';

/** What can be done to the active khatma. Each change offers to undo itself. */
export function useKhatmaChanges(khatma: Khatma) {
  const { t, format } = useLocale();
  const { haptics } = useServices();
  const today = useToday();
  const write = useWrite();
  const store = (record: Khatma) => write(records => storeKhatma(records, record));

  async function changeTo(changed: Khatma, message: string) {
    if (!(await store(changed))) return;
    if (changed.pagesRead > khatma.pagesRead) haptics.pulse('success');
    showToast(message, () => store(khatma));
  }
  return {
    markUpTo: (page: number) =>
      changeTo(readUpTo(khatma, page, today), t('khatma.markedUpTo', { page })),
    unmarkToday: () =>
      changeTo(
        readUpTo(khatma, khatma.startPage + khatma.pagesBefore - 1, today),
        t('khatma.unmarked'),
      ),
    endOn: (day: Day) =>
      changeTo(endingOn(khatma, day), t('khatma.endMoved', { date: format.day(day) })),
    abandon: () => changeTo(abandoned(khatma, today), t('khatma.abandon.done')),
  };
}
