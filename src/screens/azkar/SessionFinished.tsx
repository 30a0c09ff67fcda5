import Check from 'lucide-react-native/icons/check';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Disc } from '../../components/atoms/Disc';
import { Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { HeroCard } from '../../components/molecules/HeroCard';
import { WirdProgress } from '../../components/organisms/dhikr/WirdProgress';
import { Screen } from '../../components/organisms/Screen';
import { useLocale } from '../../hooks/useLocale';
import { goBack } from '../../store/navigator';
import type { SessionProps } from './useSessionControls';

export function SessionFinished({ set, controls }: SessionProps) {
  const { t, language } = useLocale();
  return (
    <Screen narrow title={set.title[language]}>
      <HeroCard gap="lg">
        <Row justify="center">
          <Disc size={72}>
            <Icon icon={Check} ink="accent" size={34} />
          </Disc>
        </Row>
        <AppText variant="title" align="center" role="heading" aria-level={2}>
          {t('dhikr.azkar.finished')}
        </AppText>
        <AppText ink="muted" align="center">
          {t('dhikr.azkar.accepted')}
        </AppText>
        <Button kind="gold" title={t('common.done')} onPress={goBack} />
      </HeroCard>
      <Row wrap justify="center">
        <Button compact kind="soft" title={t('common.undo')} onPress={controls.undo} />
        <Button compact kind="soft" title={t('dhikr.azkar.restart')} onPress={controls.restart} />
      </Row>
      <WirdProgress />
    </Screen>
  );
}
