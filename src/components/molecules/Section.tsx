import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Column, Row } from '../atoms/Flex';

type Props = { title?: string; action?: React.ReactNode; note?: string; children: React.ReactNode };

/** A block under a small gold heading. */
export function Section({ title, action, note, children }: Props) {
  return (
    <Column gap="md">
      {!!title && (
        <Row justify="space-between" wrap>
          <AppText variant="overline" ink="accent" role="heading" aria-level={2}>
            {title}
          </AppText>
          {action}
        </Row>
      )}
      {children}
      {!!note && (
        <AppText variant="small" ink="muted">
          {note}
        </AppText>
      )}
    </Column>
  );
}

/** A section whose rows share one soft panel, as in Settings. */
export function RowGroup({ children, ...section }: Props) {
  return (
    <Section {...section}>
      <Card tone="panel" padding="sm" gap="none">
        {children}
      </Card>
    </Section>
  );
}
