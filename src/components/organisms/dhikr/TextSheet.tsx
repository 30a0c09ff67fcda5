import type { SheetControls } from '../../../hooks/useSheet';
import { Sheet } from '../Sheet';
import { TextActions, type Shareable } from './TextActions';

type Props = Shareable & { sheet: SheetControls; title: string; children: React.ReactNode };

/** A sheet about one text. It closes before an action, whose toast or screen it would cover. */
export function TextSheet({ sheet, title, children, ...shareable }: Props) {
  return (
    <Sheet {...sheet.props} title={title}>
      {children}
      <TextActions {...shareable} run={sheet.closeThen} />
    </Sheet>
  );
}
