import { useSetting } from '../store/settingsStore';
import { useLocale } from './useLocale';
import { useMomentFormat } from './useMomentFormat';

export function useLastBackup(): string {
  const { t } = useLocale();
  const madeAt = useSetting('lastBackupAt');
  const { dayAndTime } = useMomentFormat();
  return madeAt ? t('backup.lastMade', { when: dayAndTime(madeAt) }) : t('backup.neverMade');
}
