import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Flex';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Grid } from '../../components/molecules/Grid';
import { Loaded } from '../../components/molecules/Loaded';
import { Section } from '../../components/molecules/Section';
import { Screen } from '../../components/organisms/Screen';
import { Sheet } from '../../components/organisms/Sheet';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { useWird } from '../../hooks/useWird';
import { openPath } from '../../store/navigator';
import { StreakHero } from './StreakHero';
import { Templates } from './Templates';
import { WirdList } from './WirdList';

export function WirdScreen() {
  const { t, format } = useLocale();
  const sheet = useSheet();
  const add = { title: t('dhikr.wird.add'), onPress: () => openPath('/wird/add') };

  return (
    <Screen title={t('dhikr.wird.title')} caption={format.day(useToday(), 'weekday')}>
      <Loaded query={useWird()}>
        {wird =>
          wird.items.length === 0 ? (
            <Grid gap="xl">
              <EmptyState
                icon={ListChecks}
                title={t('dhikr.wird.emptyTitle')}
                message={t('dhikr.wird.emptyMessage')}
                action={add}
              />
              <Section title={t('dhikr.wird.fromTemplate')}>
                <Templates />
              </Section>
            </Grid>
          ) : (
            <Grid gap="xl">
              <StreakHero wird={wird} />
              <Column gap="xl">
                <WirdList items={wird.items} />
                <Section note={t('dhikr.wird.rule')}>
                  <Grid phone={2}>
                    <Button compact icon={Plus} {...add} />
                    <Button
                      compact
                      kind="soft"
                      title={t('dhikr.wird.templates')}
                      onPress={sheet.show}
                    />
                  </Grid>
                </Section>
              </Column>
            </Grid>
          )
        }
      </Loaded>
      <Sheet
        {...sheet.props}
        title={t('dhikr.wird.templates')}
        caption={t('dhikr.wird.templatesAdd')}
      >
        <Templates onChosen={sheet.close} />
      </Sheet>
    </Screen>
  );
}
