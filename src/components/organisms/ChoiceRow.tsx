import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Column } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import type { ChoiceProps } from '../molecules/Choices';
import { ListRow, type ListRowProps } from '../molecules/ListRow';
import { Sheet } from './Sheet';

/** One of many, as rows with room for a hint. */
export function ChoiceList<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            tone={isChosen ? 'emerald' : 'card'}
            title={option.label}
            hint={option.hint}
            trailing={isChosen && <Icon icon={Check} ink="accent" />}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </Column>
  );
}

type Props<T> = ChoiceProps<T> & Pick<ListRowProps, 'icon' | 'hint' | 'tone' | 'testID'>;

/** A row that shows the present choice and opens the others in a sheet. */
export function ChoiceRow<T>({ label, options, value, onChange, ...row }: Props<T>) {
  const [open, setOpen] = useState(false);
  function choose(chosen: T) {
    setOpen(false);
    onChange(chosen);
  }
  return (
    <>
      <ListRow
        {...row}
        title={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <ChoiceList label={label} options={options} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
