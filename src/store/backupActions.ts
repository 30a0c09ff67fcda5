import { readEnvelope, refuseIfTooLarge, type Envelope } from '../features/backup/envelope';
import { dayAt } from '../features/time';
import { momentOf } from '../features/values';
import { writeBackup } from '../services/backup/backupFile';
import { restoreSnapshot } from '../services/backup/restore';
import { takeSnapshot, type Snapshot } from '../services/backup/snapshot';
import type { Services } from '../services/services';
import { closeOtherTabs } from './navigator';
import { loadSettings, saveSettings, useSettings } from './settingsStore';
import { hideToast } from './toastStore';

/** False if the user dismissed the dialog that saves the file. */
export async function saveBackup(
  { cipher, clock, database, files }: Services,
  passphrase?: string,
): Promise<boolean> {
  const createdAt = momentOf(clock.now());
  const snapshot = await takeSnapshot(database, {
    ...useSettings.getState(),
    lastBackupAt: createdAt,
  });
  const isSaved = await files.save({
    name: `munis-backup-${dayAt(clock.now(), clock.zone())}.json`,
    type: 'application/json',
    text: await writeBackup(cipher, { snapshot, createdAt, passphrase }),
  });
  if (isSaved) await saveSettings({ lastBackupAt: createdAt });
  return isSaved;
}

export async function pickBackup({ files }: Services): Promise<Envelope | null> {
  const file = await files.pick();
  if (!file) return null;
  refuseIfTooLarge(file.bytes);
  return readEnvelope(await file.text());
}

export async function restoreBackup(services: Services, snapshot: Snapshot): Promise<void> {
  await restoreSnapshot(services, snapshot, useSettings.getState());
  // An open reader or editor, or an Undo, would write the replaced data back.
  closeOtherTabs();
  hideToast();
  await loadSettings(services);
}
