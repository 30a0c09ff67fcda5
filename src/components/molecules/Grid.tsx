import { Children } from 'react';
import type { Space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { inChunks } from '../../utils/lists';
import { range } from '../../utils/numbers';
import { Column, Row } from '../atoms/Flex';

type Props = {
  /** Columns on a phone. Text that is too large for them gets one. */
  phone?: number;
  wide?: number;
  gap?: Space;
  children: React.ReactNode;
};

/** Children in equal columns: by default one on a phone, and two on a wide screen. */
export function Grid({ phone = 1, wide = 2, gap = 'md', children }: Props) {
  const { isWide, isCramped } = useTheme();
  const columns = isWide ? wide : isCramped ? 1 : phone;
  if (columns === 1) return <Column gap={gap}>{children}</Column>;
  return (
    <Column gap={gap}>
      {inChunks(Children.toArray(children), columns).map((cells, row) => (
        <Row key={row} gap={gap} align="stretch">
          {range(0, columns - 1).map(at => (
            <Column key={at} grow>
              {cells[at]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
