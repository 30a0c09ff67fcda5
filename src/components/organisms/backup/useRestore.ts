import { useState } from 'react';
import type { Envelope } from '../../../features/backup/envelope';
import { BackupRefusal, type RefusalReason } from '../../../features/backup/refusal';
import { useServices } from '../../../hooks/useServices';
import { openBackup } from '../../../services/backup/backupFile';
import type { Snapshot } from '../../../services/backup/snapshot';
import { pickBackup, restoreBackup } from '../../../store/backupActions';
import { askToConfirm, inform } from '../../../store/dialogStore';
import { currentLocale } from '../../../store/settingsStore';

type Progress = { file?: Envelope; snapshot?: Snapshot; refusal?: RefusalReason };

/** In the language of the moment, which a restore can change. */
function wording(name: 'confirm' | 'restored' | 'notRestored') {
  const { t } = currentLocale();
  return { title: t(`backup.${name}.title`), message: t(`backup.${name}.message`) };
}

/** The steps of a restore: choose a file, unlock it, see what it holds, confirm. */
export function useRestore() {
  const services = useServices();
  const [progress, setProgress] = useState<Progress>({});

  async function open(find: () => Promise<Envelope | null | undefined>, passphrase?: string) {
    try {
      const file = await find();
      if (!file) return;
      const isLocked = 'sealed' in file && passphrase === undefined;
      setProgress(
        isLocked
          ? { file }
          : { file, snapshot: await openBackup(services.cipher, file, passphrase) },
      );
    } catch (error) {
      const refusal = error instanceof BackupRefusal ? error.reason : 'damaged';
      setProgress({ refusal, file: refusal === 'locked' ? progress.file : undefined });
    }
  }

  async function restore(snapshot: Snapshot) {
    const action = currentLocale().t('backup.confirm.action');
    if (!(await askToConfirm({ ...wording('confirm'), tone: 'danger', action }))) return;
    try {
      await restoreBackup(services, snapshot);
      setProgress({});
      void inform({ ...wording('restored'), tone: 'success' });
    } catch {
      void inform({ ...wording('notRestored'), tone: 'danger' });
    }
  }

  return {
    ...progress,
    restore,
    choose: () => open(() => pickBackup(services)),
    unlock: (passphrase: string) => open(async () => progress.file, passphrase),
    cancel: () => setProgress({}),
  };
}
