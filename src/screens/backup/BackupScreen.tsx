import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Grid } from '../../components/molecules/Grid';
import { HeroCard } from '../../components/molecules/HeroCard';
import { Section } from '../../components/molecules/Section';
import { RestoreForm } from '../../components/organisms/backup/RestoreForm';
import { Screen } from '../../components/organisms/Screen';
import { useLastBackup } from '../../hooks/useLastBackup';
import { useLocale } from '../../hooks/useLocale';
import { BackupForm } from './BackupForm';

export function BackupScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('backup.title')}>
      <HeroCard>
        <AppText variant="section" ink="accent">
          {useLastBackup()}
        </AppText>
        <AppText variant="small">{t('backup.onlyWay')}</AppText>
      </HeroCard>
      <Grid gap="xl">
        <Section title={t('backup.make')}>
          <Card padding="lg" gap="lg">
            <BackupForm />
          </Card>
        </Section>
        <Section title={t('backup.restore')}>
          <Card padding="lg" gap="lg">
            <RestoreForm />
          </Card>
        </Section>
      </Grid>
    </Screen>
  );
}
