import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Flex';
import { Grid } from '../../components/molecules/Grid';
import { Pager } from '../../components/molecules/Pager';
import { TIME_NAMES } from '../../features/prayer';
import type { MosqueDay } from '../../features/prayer/mosque/mosqueTable';
import { MINUTES_A_DAY, type Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';

const PAGE = 6;

/** A mosque's days as they were read, a few at a time, starting from today if it is among them. */
export function MosquePreview({ days, today }: { days: MosqueDay[]; today: Day }) {
  const { t, format } = useLocale();
  const [start, setStart] = useState(() =>
    Math.max(
      0,
      days.findIndex(({ day }) => day >= today),
    ),
  );
  const shown = days.slice(start, start + PAGE);

  return (
    <Column gap="md">
      {days.length > shown.length && (
        <Pager
          title={t('prayer.span', {
            first: format.day(shown[0]!.day, 'short'),
            last: format.day(shown.at(-1)!.day, 'short'),
          })}
          previous={{
            label: t('prayer.mosque.earlier'),
            disabled: start === 0,
            onPress: () => setStart(Math.max(0, start - PAGE)),
          }}
          next={{
            label: t('prayer.mosque.later'),
            disabled: start + PAGE >= days.length,
            onPress: () => setStart(start + PAGE),
          }}
        />
      )}
      <Grid>
        {shown.map(({ day, minutes }) => (
          <Card key={day} testID={`mosque-${day}`} tone="panel" radius="row" padding="lg" gap="sm">
            <AppText variant="label" ink="accent">
              {format.day(day, 'full')}
            </AppText>
            <Grid phone={3} wide={3} gap="sm">
              {TIME_NAMES.map(name => (
                <Column key={name} accessible>
                  <AppText variant="caption" ink="muted">
                    {t(`common.prayers.${name}`)}
                  </AppText>
                  <AppText variant="strong" ink="heading">
                    {minutes[name] >= 0
                      ? format.clock(minutes[name] % MINUTES_A_DAY)
                      : t('prayer.mosque.calculated')}
                  </AppText>
                </Column>
              ))}
            </Grid>
          </Card>
        ))}
      </Grid>
    </Column>
  );
}
