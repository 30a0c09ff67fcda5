import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { PassphraseField } from '../../components/organisms/backup/PassphraseField';
import { MOST_BACKUP_MEGABYTES } from '../../features/backup/envelope';
import { BackupRefusal } from '../../features/backup/refusal';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { saveBackup } from '../../store/backupActions';
import { showToast } from '../../store/toastStore';

export function BackupForm() {
  const services = useServices();
  const { t } = useLocale();
  const [isProtected, setProtected] = useState(false);
  const [passphrase, setPassphrase] = useState('');
  const [again, setAgain] = useState('');
  const [wasTried, setTried] = useState(false);
  const [fault, setFault] = useState('');

  const isEmpty = passphrase.trim() === '';
  const differs = passphrase.normalize('NFKC') !== again.normalize('NFKC');

  async function save() {
    setTried(true);
    setFault('');
    if (isProtected && (isEmpty || differs)) return;
    try {
      if (await saveBackup(services, isProtected ? passphrase : undefined))
        showToast(t('backup.saved'));
    } catch (error) {
      setFault(
        t(error instanceof BackupRefusal ? 'backup.refusals.tooLarge' : 'backup.notSaved', {
          limit: MOST_BACKUP_MEGABYTES,
        }),
      );
    }
  }

  return (
    <>
      <SwitchRow
        icon={Lock}
        title={t('backup.protect')}
        hint={t(isProtected ? 'backup.noRecovery' : 'backup.readable')}
        value={isProtected}
        onChange={setProtected}
      />
      {isProtected && (
        <>
          <PassphraseField
            label={t('backup.passphrase')}
            value={passphrase}
            onChangeText={setPassphrase}
            error={wasTried && isEmpty ? t('backup.empty') : null}
          />
          <PassphraseField
            label={t('backup.again')}
            value={again}
            onChangeText={setAgain}
            error={wasTried && differs ? t('backup.differs') : null}
          />
        </>
      )}
      {!!fault && <Notice tone="danger" message={fault} />}
      <Button icon={Download} title={t('backup.save')} onPress={save} />
    </>
  );
}
