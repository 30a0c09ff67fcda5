import Heart from 'lucide-react-native/icons/heart';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState } from 'react';
import { Card } from '../../components/atoms/Card';
import { Column, Row } from '../../components/atoms/Flex';
import { Tag } from '../../components/atoms/Tag';
import { Grid } from '../../components/molecules/Grid';
import { Notice } from '../../components/molecules/Notice';
import { NumberField } from '../../components/molecules/NumberField';
import { RowGroup, Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { AlertsNotice } from '../../components/organisms/alerts/AlertsNotice';
import { Screen } from '../../components/organisms/Screen';
import { TimeRow } from '../../components/organisms/TimeRow';
import { MOST_SALAWAT, salawatFault, salawatMinutes } from '../../features/alerts/salawat';
import { minutesOfClock } from '../../features/time';
import { useAlertSwitch } from '../../hooks/useAlertSwitch';
import { useLocale } from '../../hooks/useLocale';
import { saveSettings, useSetting } from '../../store/settingsStore';
import { SalawatCard } from './SalawatCard';

function SalawatReminders() {
  const { t, format } = useLocale();
  const saved = useSetting('salawatReminders');
  const turn = useAlertSwitch();
  const [tried, setTried] = useState(saved);
  const fault = salawatFault(tried);

  function change(changes: Partial<typeof saved>) {
    const salawatReminders = { ...saved, ...changes };
    setTried(salawatReminders);
    if (!salawatFault(salawatReminders)) void saveSettings({ salawatReminders });
  }

  return (
    <Column gap="lg">
      <SwitchRow
        tone="card"
        icon={Heart}
        title={t('alerts.salawat.switch')}
        value={saved.on}
        onChange={on => turn(on, { salawatReminders: { ...saved, on } })}
      />
      {saved.on && <AlertsNotice />}
      <RowGroup>
        <Card tone="panel" padding="md">
          <NumberField
            label={t('alerts.salawat.count')}
            value={saved.count}
            onChange={count => count !== null && change({ count })}
            min={1}
            max={MOST_SALAWAT}
          />
        </Card>
        <TimeRow
          icon={Sunrise}
          label={t('alerts.salawat.start')}
          value={saved.windowStart}
          onChange={windowStart => change({ windowStart })}
        />
        <TimeRow
          icon={Sunset}
          label={t('alerts.salawat.end')}
          value={saved.windowEnd}
          onChange={windowEnd => change({ windowEnd })}
        />
      </RowGroup>
      {fault && (
        <Notice
          tone="danger"
          title={t('alerts.salawat.refused')}
          message={t(`alerts.salawat.${fault}`, {
            start: format.clock(minutesOfClock(tried.windowStart)),
            end: format.clock(minutesOfClock(tried.windowEnd)),
          })}
        />
      )}
      <Section
        title={t('alerts.salawat.preview')}
        note={saved.on ? undefined : t('alerts.salawat.previewOff')}
      >
        <Row wrap gap="sm">
          {salawatMinutes(saved).map(minutes => (
            <Tag
              key={minutes}
              testID="salawat-time"
              tone={saved.on ? 'gold' : undefined}
              text={format.clock(minutes)}
            />
          ))}
        </Row>
      </Section>
    </Column>
  );
}

export function SalawatScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('alerts.salawat.title')} caption={t('alerts.salawat.caption')}>
      <Grid gap="xl">
        <SalawatCard />
        <SalawatReminders />
      </Grid>
    </Screen>
  );
}
