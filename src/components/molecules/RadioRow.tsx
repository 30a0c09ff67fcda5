import Check from 'lucide-react-native/icons/check';
import { Icon } from '../atoms/Icon';
import { ListRow, type ListRowProps } from './ListRow';

/** One of several rows, of which the chosen one is filled and ticked. */
export function RadioRow({ isChosen, ...row }: ListRowProps & { isChosen: boolean }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isChosen}
      tone={isChosen ? 'emerald' : 'card'}
      trailing={isChosen && <Icon icon={Check} ink="accent" />}
      {...row}
    />
  );
}
