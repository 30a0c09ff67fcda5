import Clock from 'lucide-react-native/icons/clock';
import Headphones from 'lucide-react-native/icons/headphones';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share from 'lucide-react-native/icons/share-2';
import { expo } from '../../../app.json';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Flex';
import { Mark } from '../../components/atoms/Mark';
import { Grid } from '../../components/molecules/Grid';
import { HeroCard } from '../../components/molecules/HeroCard';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { Tile } from '../../components/molecules/Tile';
import { Screen } from '../../components/organisms/Screen';
import { useLocale } from '../../hooks/useLocale';
import { Credits } from './Credits';

const WAYS_OUT = [
  ['audio', Headphones],
  ['times', Clock],
  ['location', MapPin],
  ['sharing', Share],
] as const;

export function AboutScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('about.title')}>
      <HeroCard>
        <Column align="center" gap="xs">
          <Mark size={72} />
          <AppText variant="title" ink="heading">
            {t('common.appName')}
          </AppText>
          <AppText variant="small" ink="muted" align="center">
            {t('about.promise')}
          </AppText>
          <AppText variant="label" ink="accent">
            {t('about.version', { version: expo.version })}
          </AppText>
        </Column>
      </HeroCard>
      <Section title={t('about.leaving')} note={t('about.nothingElse')}>
        <Grid>
          {WAYS_OUT.map(([name, icon]) => (
            <Tile
              key={name}
              icon={icon}
              title={t(`about.ways.${name}.title`)}
              hint={t(`about.ways.${name}.text`)}
            />
          ))}
        </Grid>
      </Section>
      <Section title={t('about.credits')}>
        <Notice message={t('about.modelWritten')} />
        <Credits />
      </Section>
    </Screen>
  );
}
