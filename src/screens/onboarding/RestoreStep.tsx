import { Card } from '../../components/atoms/Card';
import { RestoreForm } from '../../components/organisms/backup/RestoreForm';
import { useLocale } from '../../hooks/useLocale';
import { StepFrame } from './StepFrame';

/** A backup holds a finished set-up, so restoring one ends this one. */
export function RestoreStep({ onBack }: { onBack: () => void }) {
  const { t } = useLocale();
  return (
    <StepFrame
      step={1}
      emblem="niche"
      isDense
      title={t('onboarding.restore.title')}
      accent={t('onboarding.restore.accent')}
      message={t('onboarding.restore.message')}
      onBack={onBack}
    >
      <Card padding="lg" gap="lg">
        <RestoreForm />
      </Card>
    </StepFrame>
  );
}
