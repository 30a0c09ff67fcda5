import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { Disc } from '../../components/atoms/Disc';
import { Icon } from '../../components/atoms/Icon';
import { ListRow } from '../../components/molecules/ListRow';
import { RowGroup } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { SOUND_FILES } from '../../services/content/sounds';
import { playSoundFile, stopSoundTitled, useSoundTitle } from '../../store/audio/adhan';
import { saveSettings, useSetting } from '../../store/settingsStore';

function PreviewRow({ sound }: { sound: keyof typeof SOUND_FILES }) {
  const { t } = useLocale();
  const { content } = useServices();
  const name = t(`alerts.listen.${sound}`);
  const file = SOUND_FILES[sound];
  const isPlaying = useSoundTitle() === name;
  if (!content.has(file)) return null;
  return (
    <ListRow
      title={name}
      label={t(isPlaying ? 'alerts.listen.stop' : 'alerts.listen.play', { name })}
      leading={
        <Disc size={40} tone={isPlaying ? 'bright' : 'emerald'}>
          <Icon icon={isPlaying ? Square : Play} size={16} filled />
        </Disc>
      }
      trailing={null}
      onPress={() => (isPlaying ? stopSoundTitled(name) : playSoundFile(content, file, name))}
    />
  );
}

export function SoundGroup() {
  const { t } = useLocale();
  const { content, scheduler } = useServices();
  const inFull = useSetting('fullAdhan');
  const hasAdhan = content.has(SOUND_FILES.full);
  const hasOpening = hasAdhan && !scheduler.onlyWhileOpen;
  const note = hasOpening ? t('alerts.listen.note') : undefined;
  return (
    <RowGroup title={t('alerts.listen.title')} note={hasAdhan ? note : t('alerts.listen.missing')}>
      <PreviewRow sound="full" />
      <PreviewRow sound="fajr" />
      <PreviewRow sound="tone" />
      {hasOpening && (
        <SwitchRow
          title={t('alerts.listen.inFull')}
          hint={t('alerts.listen.inFullHint')}
          value={inFull}
          onChange={fullAdhan => saveSettings({ fullAdhan })}
        />
      )}
    </RowGroup>
  );
}
