import Check from 'lucide-react-native/icons/check';
import { pageMark } from '../../services/pageMarks';
import { Icon } from '../atoms/Icon';
import { ListRow, type ListRowProps } from './ListRow';

type Props = ListRowProps & {
  isChosen: boolean;
  /** Most rows close their sheet, so arrow keys choose one only where this is false. */
  waitsForPress?: boolean;
};

/** One of several rows, of which the chosen one is filled and ticked. */
export function RadioRow({ isChosen, waitsForPress = true, ...row }: Props) {
  return (
    <ListRow
      role="radio"
      aria-checked={isChosen}
      tone={isChosen ? 'emerald' : 'card'}
      trailing={isChosen && <Icon icon={Check} ink="accent" />}
      {...(waitsForPress && pageMark('waitsForPress'))}
      {...row}
    />
  );
}
