import Check from 'lucide-react-native/icons/check';
import { Row } from '../../components/atoms/Flex';
import { Tag } from '../../components/atoms/Tag';
import { Grid } from '../../components/molecules/Grid';
import { Loaded } from '../../components/molecules/Loaded';
import { RowGroup } from '../../components/molecules/Section';
import { Tile } from '../../components/molecules/Tile';
import { AlertsNotice } from '../../components/organisms/alerts/AlertsNotice';
import { DailyReminderRows } from '../../components/organisms/alerts/DailyReminderRows';
import { AzkarSuggestion } from '../../components/organisms/dhikr/AzkarSuggestion';
import { Screen } from '../../components/organisms/Screen';
import type { AzkarSet } from '../../features/texts';
import { useAzkarStatus } from '../../hooks/useAzkarSession';
import { useLocale } from '../../hooks/useLocale';
import { useAzkarSets } from '../../hooks/useTexts';
import { openPath } from '../../store/navigator';
import { AZKAR_ICONS } from '../../theme/activityIcons';

function SetTile({ set }: { set: AzkarSet }) {
  const { language } = useLocale();
  const { isDone, text } = useAzkarStatus(set);
  return (
    <Tile
      testID={`azkar-${set.id}`}
      icon={AZKAR_ICONS[set.id]}
      title={set.title[language]}
      hint={set.timing[language]}
      onPress={() => openPath(`/azkar/${set.id}`)}
    >
      <Row style={{ marginTop: 'auto' }}>
        <Tag text={text} {...(isDone && { tone: 'gold', icon: Check })} />
      </Row>
    </Tile>
  );
}

export function AzkarScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('worship.tools.azkar.title')}>
      <Loaded query={useAzkarSets()}>
        {sets => (
          <>
            <AzkarSuggestion hero />
            <Grid phone={2} wide={3}>
              {sets.map(set => (
                <SetTile key={set.id} set={set} />
              ))}
            </Grid>
            <RowGroup title={t('dhikr.azkar.reminders')}>
              <DailyReminderRows kind="morning" />
              <DailyReminderRows kind="evening" />
            </RowGroup>
            <AlertsNotice />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
