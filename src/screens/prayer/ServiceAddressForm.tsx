import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Flex';
import { TextField } from '../../components/atoms/TextField';
import { readServiceAddress } from '../../features/prayer/serviceAddress';
import { useLeaveQuestion } from '../../hooks/useLeaveQuestion';
import { useLocale } from '../../hooks/useLocale';
import { saveSettings, saveWithUndo, useSetting } from '../../store/settingsStore';

/** The address is saved by the button alone, so that no half-typed one is ever contacted. */
export function ServiceAddressForm() {
  const { t } = useLocale();
  const saved = useSetting('timesService');
  const [edited, setEdited] = useState<string | null>(null);
  const typed = edited ?? saved ?? '';
  const [error, setError] = useState<string | null>(null);

  useLeaveQuestion(!!edited && edited !== saved, {
    title: t('prayer.online.leaveTitle'),
    message: t('prayer.online.leaveMessage'),
    action: t('prayer.online.leave'),
  });

  const turnOff = () => saveWithUndo({ timesService: null }, t('prayer.online.turnedOff'));

  async function save() {
    const { address, fault } = readServiceAddress(typed);
    if (fault) return setError(t(`prayer.online.${fault}`));
    if (await saveSettings({ timesService: address })) setEdited(null);
  }

  return (
    <Column gap="md">
      <TextField
        label={t('prayer.online.address')}
        hint={t('prayer.online.addressHint')}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={text => {
          setEdited(text);
          setError(null);
        }}
        onSubmitEditing={save}
      />
      {typed !== saved && <Button title={t('prayer.online.save')} onPress={save} />}
      {saved && <Button kind="soft" title={t('prayer.online.turnOff')} onPress={turnOff} />}
    </Column>
  );
}
