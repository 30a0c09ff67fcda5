import type { LucideIcon } from 'lucide-react-native';
import { AppText } from '../atoms/AppText';
import { Card, type CardProps } from '../atoms/Card';
import { Disc } from '../atoms/Disc';
import { Column, Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';

type Props = CardProps & { icon: LucideIcon; title: string; hint: string; badge?: React.ReactNode };

/** A raised cell of a `Grid`: an icon disc, a title and a hint. */
export function Tile({ icon, title, hint, badge, children, ...card }: Props) {
  return (
    <Card padding="lg" style={{ flexGrow: 1 }} {...card}>
      <Row justify="space-between">
        <Disc>
          <Icon icon={icon} />
        </Disc>
        {badge}
      </Row>
      <Column>
        <AppText variant="subtitle" ink="heading">
          {title}
        </AppText>
        <AppText variant="small" ink="muted">
          {hint}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
