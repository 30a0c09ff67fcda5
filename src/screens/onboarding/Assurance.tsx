import Lock from 'lucide-react-native/icons/lock';
import { AppText } from '../../components/atoms/AppText';
import { Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';

export function Assurance({ text }: { text: string }) {
  return (
    <Row gap="sm" justify="center">
      <Icon icon={Lock} ink="muted" size={14} />
      <AppText variant="caption" ink="muted">
        {text}
      </AppText>
    </Row>
  );
}
