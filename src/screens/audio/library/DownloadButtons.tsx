import DownloadIcon from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../../../components/atoms/IconButton';
import type { Downloadable } from '../../../features/audio/downloads';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import type { Locale } from '../../../i18n/locale';
import { discardDownload, startDownloads, useDownloads } from '../../../store/audio/downloadsStore';
import { askToConfirm } from '../../../store/dialogStore';
import { sizeLabel } from './sizeLabel';

export const confirmDelete = (locale: Locale, which: 'one' | 'all', bytes: number) =>
  askToConfirm({
    tone: 'danger',
    title: locale.t(`audio.confirmDelete.${which}`),
    message: locale.t('audio.confirmDelete.message', { size: sizeLabel(locale, bytes) }),
    action: locale.t('common.delete'),
  });

type Props = { id: string; name: string; item: Downloadable | null };

export function DownloadButtons({ id, name, item }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const services = useServices();
  const download = useDownloads(all => all[id]);
  const start = () => item && startDownloads(services, [item]);
  const discard = () => discardDownload(services, id);

  if (!download) {
    return <IconButton icon={DownloadIcon} label={t('audio.download', { name })} onPress={start} />;
  }
  if (download.state === 'saved') {
    const remove = async () => (await confirmDelete(locale, 'one', download.bytes)) && discard();
    return (
      <IconButton
        icon={Trash}
        ink="muted"
        label={t('audio.deleteDownload', { name })}
        onPress={remove}
      />
    );
  }
  return (
    <>
      {(download.state === 'offline' || download.state === 'full') && (
        <IconButton icon={RefreshCw} label={t('audio.retryDownload', { name })} onPress={start} />
      )}
      <IconButton
        icon={X}
        ink="muted"
        label={t('audio.cancelDownload', { name })}
        onPress={discard}
      />
    </>
  );
}
