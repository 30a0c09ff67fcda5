import Check from 'lucide-react-native/icons/check';
import { useLocale } from '../../hooks/useLocale';
import type { SaveStatus } from '../../utils/draftSaver';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import { Notice } from './Notice';

type Props = { status: SaveStatus; retry: () => unknown };

/** Says whether what `useAutosave` holds is stored. */
export function SaveState({ status, retry }: Props) {
  const { t } = useLocale();
  const message = t(`reflections.autosave.${status}`);
  if (status === 'failed') {
    return (
      <Notice
        tone="danger"
        title={t('common.saveFailed.title')}
        message={message}
        action={{ title: t('common.retry'), onPress: retry }}
      />
    );
  }
  return (
    <Row gap="xs" testID="save-state">
      <AppText variant="small" ink={status === 'refused' ? 'error' : 'muted'}>
        {message}
      </AppText>
      {status === 'saved' && <Icon icon={Check} ink="muted" size={16} />}
    </Row>
  );
}
