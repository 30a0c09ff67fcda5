import { View } from 'react-native';
import { Row } from '../../components/atoms/Flex';
import { useLocale } from '../../hooks/useLocale';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { range } from '../../utils/numbers';

const STEPS = 3;

export function StepDots({ step }: { step: number }) {
  const { t } = useLocale();
  const { surfaces, outline } = useTheme();
  return (
    <Row
      gap="sm"
      accessible
      role="img"
      aria-label={t('onboarding.progress', { step, steps: STEPS })}
    >
      {range(1, STEPS).map(at => (
        <View
          key={at}
          style={{
            width: at === step ? SPACE.xl : SPACE.sm,
            height: SPACE.sm,
            borderRadius: RADIUS.pill,
            backgroundColor: at === step ? surfaces.page.heading : outline,
          }}
        />
      ))}
    </Row>
  );
}
