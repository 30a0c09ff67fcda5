import Globe from 'lucide-react-native/icons/globe';
import Mountain from 'lucide-react-native/icons/mountain';
import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column, Row } from '../../components/atoms/Flex';
import { Tag } from '../../components/atoms/Tag';
import { Grid } from '../../components/molecules/Grid';
import { Notice } from '../../components/molecules/Notice';
import { LocateButton } from '../../components/organisms/place/LocateButton';
import { PlaceFinder } from '../../components/organisms/place/PlaceFinder';
import { Screen } from '../../components/organisms/Screen';
import type { Place } from '../../features/place/settings';
import { useChoosePlace } from '../../hooks/useChoosePlace';
import { useCities } from '../../hooks/useCities';
import { useLocale } from '../../hooks/useLocale';
import { coordinatesLabel, placeName, zoneLabel } from '../../i18n/labels/placeName';
import type { LocatorProblem } from '../../services/locator';
import { goBack } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { useTheme } from '../../theme/useTheme';

function PresentPlace({ place }: { place: Place }) {
  const locale = useLocale();
  const { t, language } = locale;
  const cities = useCities().data;
  return (
    <Card tone="panel" testID="present-place">
      <AppText variant="overline" ink="accent">
        {t('place.present')}
      </AppText>
      <Column>
        <AppText variant="section" ink="heading">
          {placeName(place, locale)}
        </AppText>
        {place.cityName && <AppText ink="muted">{coordinatesLabel(place, locale)}</AppText>}
      </Column>
      <Row wrap gap="sm">
        {cities && <Tag icon={Globe} text={zoneLabel(cities, place.timezone, language)} />}
        <Tag
          icon={Mountain}
          text={t(place.elevation < 0 ? 'place.belowSea' : 'place.aboveSea', {
            metres: Math.abs(place.elevation),
          })}
        />
      </Row>
    </Card>
  );
}

/** On a phone the search comes before the present place, so that results clear the keyboard. */
export function PlaceScreen() {
  const locale = useLocale();
  const { t } = locale;
  const { isWide } = useTheme();
  const place = useSetting('place');
  const choose = useChoosePlace(goBack);
  const [problem, setProblem] = useState<LocatorProblem>();
  const present = place && <PresentPlace place={place} />;

  return (
    <Screen title={t('place.title')} caption={place ? placeName(place, locale) : undefined}>
      <Grid gap="xl">
        <Column gap="lg">
          {isWide && present}
          <LocateButton onChoose={choose} onProblem={setProblem} />
          {problem && <Notice tone="danger" message={t(`place.problems.${problem}`)} />}
        </Column>
        <PlaceFinder onChoose={choose} />
      </Grid>
      {!isWide && present}
    </Screen>
  );
}
