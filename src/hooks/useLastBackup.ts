import { dayAt } from '../features/time';
import { useLocale } from './useLocale';
import { useServices } from './useServices';
import { useSetting } from '../store/settingsStore';

/** Gives a function that writes a stored moment as a day and a time on the phone's clock. */
export function useMomentText() {
  const { t, format } = useLocale();
  const zone = useServices().clock.zone();
  return (moment: string) => {
    const instant = Date.parse(moment);
    return t('backup.moment', {
      day: format.day(dayAt(instant, zone)),
      time: format.time(instant, zone),
    });
  };
}

export function useLastBackup(): string {
  const { t } = useLocale();
  const madeAt = useSetting('lastBackupAt');
  const momentText = useMomentText();
  return madeAt ? t('backup.lastMade', { when: momentText(madeAt) }) : t('backup.neverMade');
}
