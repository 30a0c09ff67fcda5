import { Column } from '../atoms/Flex';
import type { ChoiceProps } from './Choices';
import { RadioRow } from './RadioRow';

/** One of many, as rows with room for a hint. */
export function ChoiceList<T>({ label, options, value, onChange, waitsForPress }: ChoiceProps<T>) {
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {options.map(option => (
        <RadioRow
          key={String(option.value)}
          isChosen={option.value === value}
          title={option.label}
          hint={option.hint}
          waitsForPress={waitsForPress}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}
