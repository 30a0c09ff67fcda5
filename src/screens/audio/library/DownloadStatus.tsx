import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AppText } from '../../../components/atoms/AppText';
import { Column, Row } from '../../../components/atoms/Flex';
import { Icon } from '../../../components/atoms/Icon';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { useLocale } from '../../../hooks/useLocale';
import { useDownloads } from '../../../store/audio/downloadsStore';
import { sizeLabel } from './sizeLabel';

export function DownloadStatus({ id }: { id: string }) {
  const locale = useLocale();
  const download = useDownloads(all => all[id]);
  if (!download) return null;
  const { state } = download;
  const fraction = state === 'running' ? download.percent / 100 : 0;
  const text = locale.t(`audio.downloadStates.${state}`, {
    percent: locale.format.percent(fraction),
    size: state === 'saved' ? sizeLabel(locale, download.bytes) : '',
  });
  return (
    <Column gap="xs" style={{ alignSelf: 'stretch' }}>
      <Row gap="xs">
        {state === 'saved' && <Icon icon={CircleCheck} ink="accent" size={14} />}
        <AppText
          variant="caption"
          ink={state === 'offline' || state === 'full' ? 'error' : 'accent'}
        >
          {text}
        </AppText>
      </Row>
      {state === 'running' && <ProgressBar height={4} fraction={fraction} label={text} />}
    </Column>
  );
}
