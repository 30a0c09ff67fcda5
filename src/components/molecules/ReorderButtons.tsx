import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { Row } from '../atoms/Flex';
import { IconButton } from '../atoms/IconButton';

type Props = {
  /** Names the entry for screen readers. */
  name: string;
  index: number;
  length: number;
  /** Gives false if the move could not be saved. */
  onMove: (by: -1 | 1) => void | Promise<boolean>;
  onRemove?: () => void;
};

export function ReorderButtons({ name, index, length, onMove, onRemove }: Props) {
  const { t } = useLocale();
  const { device } = useServices();

  async function move(by: -1 | 1) {
    if ((await onMove(by)) === false) return;
    device.announce(t('dhikr.position', { at: index + by + 1, total: length }));
  }

  return (
    <Row gap="none">
      <IconButton
        icon={ArrowUp}
        label={t('dhikr.moveUp', { name })}
        disabled={index === 0}
        onPress={() => move(-1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('dhikr.moveDown', { name })}
        disabled={index === length - 1}
        onPress={() => move(1)}
      />
      <IconButton
        icon={Trash}
        ink="muted"
        label={t('dhikr.remove', { name })}
        disabled={!onRemove}
        onPress={onRemove}
      />
    </Row>
  );
}
