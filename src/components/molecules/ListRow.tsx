import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Disc } from '../atoms/Disc';
import { Column, Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import { Touch, type TouchProps } from '../atoms/Touch';

export type ListRowProps = Omit<TouchProps, 'style'> & {
  title: string;
  hint?: string;
  /** The present choice, in gold. */
  value?: string;
  icon?: LucideIcon;
  leading?: React.ReactNode;
  /** Ends the row in place of the chevron. `null` leaves the end empty. */
  trailing?: React.ReactNode;
  /** Buttons of their own, beside the row and not inside its touch area. */
  actions?: React.ReactNode;
  /** Gives the row a card of its own. Leave it out inside a `RowGroup` or a sheet. */
  tone?: Tone;
};

const LONGEST_VALUE_BESIDE = 14;

export function ListRow({
  title,
  hint,
  value,
  icon,
  leading,
  trailing,
  actions,
  tone,
  children,
  ...touch
}: ListRowProps) {
  const { isCramped } = useTheme();
  const valueText = !!value && (
    <AppText variant="label" ink="accent">
      {value}
    </AppText>
  );
  const isValueBelow = isCramped || (value?.length ?? 0) > LONGEST_VALUE_BESIDE;
  const chevron = touch.onPress && !actions && (
    <Icon icon={ChevronRight} ink="muted" size={18} mirrors />
  );

  const content = (
    <>
      {leading ??
        (icon && !isCramped && (
          <Disc size={40}>
            <Icon icon={icon} size={20} />
          </Disc>
        ))}
      <Column grow align="flex-start">
        <AppText variant="strong" ink="heading" language="auto">
          {title}
        </AppText>
        {!!hint && (
          <AppText variant="small" ink="muted" language="auto">
            {hint}
          </AppText>
        )}
        {isValueBelow && valueText}
        {children}
      </Column>
      {!isValueBelow && valueText}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  const mainStyle = [styles.main, isCramped && styles.wholeLine];
  const row = (
    <Row gap="none" wrap={isCramped} justify="flex-end">
      {touch.onPress ? (
        <Touch {...touch} style={mainStyle}>
          {content}
        </Touch>
      ) : (
        <View testID={touch.testID} style={mainStyle}>
          {content}
        </View>
      )}
      {!!actions && (
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
  return tone ? (
    <Card tone={tone} radius="row" padding="xs">
      {row}
    </Card>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
  },
  wholeLine: { flexBasis: '100%' },
  actions: { paddingEnd: SPACE.xs },
});
