import InfinityLoop from 'lucide-react-native/icons/infinity';
import Route from 'lucide-react-native/icons/route';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Disc } from '../../components/atoms/Disc';
import { Column, Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { Grid } from '../../components/molecules/Grid';
import { Notice } from '../../components/molecules/Notice';
import type { Place } from '../../features/place/settings';
import {
  decimalYearOf,
  declinationAt,
  isDeclinationEstimated,
  NEAR_KAABA_KM,
  qiblaFrom,
} from '../../features/qibla';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { useTheme } from '../../theme/useTheme';
import { withinCircle } from '../../utils/angles';
import { clamp } from '../../utils/numbers';
import { Dial } from './Dial';
import { TurnHint } from './TurnHint';
import { useCompass, type CompassState } from './useCompass';

const DIAL_SIZE = { min: 296, max: 480 };

function CompassTrouble({ state, retry }: { state: CompassState; retry: () => void }) {
  const { t } = useLocale();
  if (state === 'starting' || state === 'reliable') return null;
  return (
    <Notice
      tone="danger"
      icon={state === 'missing' ? undefined : InfinityLoop}
      title={t(`qibla.${state}.title`)}
      message={t(`qibla.${state}.message`)}
      action={state === 'silent' ? { title: t('common.retry'), onPress: retry } : undefined}
    />
  );
}

function DistanceCard({ km }: { km: number }) {
  const { t, format } = useLocale();
  const value = km < 10 ? format.digits(km.toFixed(1)) : format.grouped(km);
  return (
    <Card padding="lg">
      <Row>
        <Disc>
          <Icon icon={Route} />
        </Disc>
        <Column grow>
          <AppText variant="overline" ink="accent">
            {t('qibla.distance')}
          </AppText>
          <AppText variant="section" ink="heading" testID="qibla-distance">
            {t('qibla.kilometres', { value })}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

export function QiblaCompass({ place }: { place: Place }) {
  const { t } = useLocale();
  const { isWide, isLow } = useTheme();
  const { width, height } = useWindowDimensions();
  const { bearing, distanceKm } = qiblaFrom(place);
  const year = decimalYearOf(useToday());
  const declination = useMemo(() => declinationAt(place, year), [place, year]);
  const { heading, state, guidance, retry } = useCompass(bearing, declination);
  const room = isWide ? Math.min(width * 0.37, height * 0.62) : Math.min(width - 40, height * 0.4);
  // On a phone held sideways there is no room under the dial.
  const isBeside = isLow && width >= 2 * DIAL_SIZE.min;
  const hint = (
    <TurnHint
      guidance={guidance}
      otherwise={t(state === 'missing' || state === 'silent' ? 'qibla.northUp' : 'qibla.starting')}
    />
  );

  return (
    <Grid gap="lg" phone={isBeside ? 2 : 1}>
      <Column gap="lg" align="center">
        <Dial
          heading={heading}
          bearing={bearing}
          size={clamp(Math.floor(room), DIAL_SIZE.min, DIAL_SIZE.max)}
          isAligned={guidance === 'aligned'}
        />
        {!isBeside && hint}
      </Column>
      <Column gap="lg" grow={isWide && !isBeside} justify="center">
        {isBeside && hint}
        <CompassTrouble state={state} retry={retry} />
        <DistanceCard km={distanceKm} />
        {(state === 'starting' || state === 'reliable') && <Notice message={t('qibla.tip')} />}
        {distanceKm < NEAR_KAABA_KM && (
          <Notice
            tone="panel"
            message={t('qibla.near')}
            action={{ title: t('qibla.exactPlace'), onPress: () => openPath('/place') }}
          />
        )}
        {isDeclinationEstimated(year) && <Notice tone="panel" message={t('qibla.oldModel')} />}
        <AppText variant="small" ink="muted" align="center">
          {t('qibla.bearing', { magnetic: withinCircle(Math.round(bearing - declination)) })}
        </AppText>
      </Column>
    </Grid>
  );
}
