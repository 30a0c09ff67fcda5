import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { MOST_BACKUP_MEGABYTES } from '../../../features/backup/envelope';
import { useLocale } from '../../../hooks/useLocale';
import { useMomentFormat } from '../../../hooks/useMomentFormat';
import { AppText } from '../../atoms/AppText';
import { Button } from '../../atoms/Button';
import { Notice } from '../../molecules/Notice';
import { BackupContents } from './BackupContents';
import { PassphraseField } from './PassphraseField';
import { useRestore } from './useRestore';

function UnlockForm({ onUnlock }: { onUnlock: (passphrase: string) => Promise<void> }) {
  const { t } = useLocale();
  const [passphrase, setPassphrase] = useState('');
  const unlock = () => onUnlock(passphrase);
  return (
    <>
      <PassphraseField
        autoFocus
        label={t('backup.itsPassphrase')}
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={unlock}
      />
      <Button title={t('backup.unlock')} onPress={unlock} />
    </>
  );
}

export function RestoreForm() {
  const { t } = useLocale();
  const { dayAndTime } = useMomentFormat();
  const { file, snapshot, refusal, choose, unlock, restore, cancel } = useRestore();
  const notice = refusal && (
    <Notice
      tone="danger"
      title={t('backup.cannotOpen')}
      message={t(`backup.refusals.${refusal}`, { limit: MOST_BACKUP_MEGABYTES })}
    />
  );

  if (!file) {
    return (
      <>
        <AppText variant="small" ink="muted">
          {t('backup.restoreHint')}
        </AppText>
        {notice}
        <Button kind="soft" icon={FolderOpen} title={t('backup.choose')} onPress={choose} />
      </>
    );
  }
  return (
    <>
      <AppText variant="subtitle" ink="heading">
        {t('backup.madeOn', { when: dayAndTime(file.createdAt) })}
      </AppText>
      {notice}
      {snapshot ? (
        <>
          <BackupContents snapshot={snapshot} />
          <Button title={t('backup.restoreThis')} onPress={() => restore(snapshot)} />
        </>
      ) : (
        <UnlockForm onUnlock={unlock} />
      )}
      <Button kind="plain" title={t('backup.leave')} onPress={cancel} />
    </>
  );
}
