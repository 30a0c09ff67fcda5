import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { useSurface } from '../../theme/useTheme';

type Props = { label: string; value: string; testID?: string };

export function Figure({ label, value, testID }: Props) {
  const { inset } = useSurface();
  return (
    <Card tone={inset} radius="row" padding="lg" gap="xs" style={{ flexGrow: 1 }}>
      <AppText variant="caption" ink="muted">
        {label}
      </AppText>
      <AppText variant="subtitle" ink="heading" testID={testID}>
        {value}
      </AppText>
    </Card>
  );
}
