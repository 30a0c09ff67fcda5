import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSpokenFault } from '../../hooks/useSpokenFault';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Card } from '../atoms/Card';
import { Column, Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';

export type Action = { title: string; onPress: () => unknown };

type Props = {
  message: string;
  title?: string;
  tone?: 'panel' | 'gold' | 'danger';
  icon?: LucideIcon;
  action?: Action;
};

/** A tip, a caution or a fault, within the page. */
export function Notice({ message, title, tone = 'gold', icon, action }: Props) {
  const isFault = tone === 'danger';
  useSpokenFault(isFault ? message : null);
  return (
    <Card tone={tone} radius="row" padding="lg" role={isFault ? 'alert' : undefined}>
      <Row align="flex-start">
        <Icon icon={icon ?? (isFault ? TriangleAlert : Info)} ink="accent" size={20} />
        <Column grow gap="xs">
          {!!title && (
            <AppText variant="label" ink="heading">
              {title}
            </AppText>
          )}
          <AppText variant="small">{message}</AppText>
        </Column>
      </Row>
      {action && <Button compact kind="soft" {...action} />}
    </Card>
  );
}
