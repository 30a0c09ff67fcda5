import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import { Disc } from '../../components/atoms/Disc';
import { Icon } from '../../components/atoms/Icon';

export const TickMark = ({ isTicked }: { isTicked: boolean }) =>
  isTicked ? (
    <Disc size={28} tone="emerald">
      <Icon icon={Check} ink="accent" size={18} />
    </Disc>
  ) : (
    <Icon icon={Circle} ink="muted" size={28} />
  );
