import ListChecks from 'lucide-react-native/icons/list-checks';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useLocale } from '../../../hooks/useLocale';
import { openPath } from '../../../store/navigator';
import { Grid } from '../../molecules/Grid';
import { Tile } from '../../molecules/Tile';

export function PrayerTiles() {
  const { t } = useLocale();
  return (
    <Grid phone={2}>
      <Tile
        icon={ListChecks}
        title={t('tracker.title')}
        hint={t('prayer.trackerHint')}
        onPress={() => openPath('/prayer/tracker')}
      />
      <Tile
        icon={MoonStar}
        title={t('prayer.ramadan.title')}
        hint={t('prayer.ramadan.hint')}
        onPress={() => openPath('/prayer/ramadan')}
      />
    </Grid>
  );
}
