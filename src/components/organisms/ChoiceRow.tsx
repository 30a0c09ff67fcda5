import { useSheet } from '../../hooks/useSheet';
import type { ChoiceProps } from '../molecules/Choices';
import { ListRow, type ListRowProps } from '../molecules/ListRow';
import { ChoiceSheet } from './ChoiceSheet';

type Props<T> = ChoiceProps<T> & Pick<ListRowProps, 'icon' | 'hint' | 'tone' | 'testID'>;

/** A row that shows the present choice and opens the others in a sheet. */
export function ChoiceRow<T>({ label, options, value, onChange, ...row }: Props<T>) {
  const sheet = useSheet();

  return (
    <>
      <ListRow
        {...row}
        title={label}
        value={options.find(option => option.value === value)?.label}
        onPress={sheet.show}
      />
      <ChoiceSheet {...{ sheet, label, options, value, onChange }} />
    </>
  );
}
