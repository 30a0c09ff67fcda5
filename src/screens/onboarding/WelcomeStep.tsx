import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Flex';
import { Segmented } from '../../components/molecules/Choices';
import { LANGUAGES } from '../../features/values';
import { useLocale } from '../../hooks/useLocale';
import { saveSettings } from '../../store/settingsStore';
import { Assurance } from './Assurance';
import { StepFrame } from './StepFrame';

export function WelcomeStep({ onDone, onRestore }: { onDone: () => void; onRestore: () => void }) {
  const { t, language } = useLocale();
  const languages = LANGUAGES.map(value => ({ value, label: t(`settings.languages.${value}`) }));
  return (
    <StepFrame
      step={1}
      emblem="niche"
      title={t('onboarding.welcome.title')}
      accent={t('onboarding.welcome.accent')}
      message={t('onboarding.welcome.message')}
      footer={
        <Column gap="xs">
          <Button icon={ArrowRight} mirrors title={t('onboarding.continue')} onPress={onDone} />
          <Button compact kind="plain" title={t('backup.restore')} onPress={onRestore} />
          <Assurance text={t('onboarding.welcome.promise')} />
        </Column>
      }
    >
      <Segmented
        label={t('settings.language')}
        options={languages}
        value={language}
        onChange={chosen => saveSettings({ language: chosen })}
      />
    </StepFrame>
  );
}
