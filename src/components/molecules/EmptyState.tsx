import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { SPACE, WIDTH } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Disc } from '../atoms/Disc';
import { Column } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import type { Action } from './Notice';

type Props = { icon: LucideIcon; title: string; message: string; action?: Action; testID?: string };

/** Says why there is nothing here, and what to do next. */
export function EmptyState({ icon, title, message, action, testID }: Props) {
  return (
    <Column gap="lg" align="center" style={styles.block} testID={testID}>
      <Disc size={80}>
        <Icon icon={icon} size={34} />
      </Disc>
      <AppText variant="section" ink="heading" align="center" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText ink="muted" align="center">
        {message}
      </AppText>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: SPACE.xxl, alignSelf: 'center', width: '100%', maxWidth: WIDTH.dialog },
});
