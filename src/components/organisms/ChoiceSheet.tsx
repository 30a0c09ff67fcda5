import type { SheetControls } from '../../hooks/useSheet';
import { ChoiceList } from '../molecules/ChoiceList';
import type { ChoiceProps } from '../molecules/Choices';
import { Sheet } from './Sheet';

/** A sheet of choices, which closes when one is made. */
export function ChoiceSheet<T>({ sheet, ...choice }: ChoiceProps<T> & { sheet: SheetControls }) {
  return (
    <Sheet {...sheet.props} title={choice.label}>
      <ChoiceList {...choice} onChange={sheet.closing(choice.onChange)} />
    </Sheet>
  );
}
