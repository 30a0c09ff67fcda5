import MapPin from 'lucide-react-native/icons/map-pin';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Disc } from '../../components/atoms/Disc';
import { IconButton } from '../../components/atoms/IconButton';
import { HeroCard } from '../../components/molecules/HeroCard';
import { PlaceNeeded } from '../../components/molecules/PlaceNeeded';
import { Screen } from '../../components/organisms/Screen';
import { qiblaFrom, SACRED_MOSQUE_KM } from '../../features/qibla';
import { useLocale } from '../../hooks/useLocale';
import { usePlaceName } from '../../hooks/usePlaceName';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { WIDTH } from '../../theme/metrics';
import { KaabaGlyph } from './KaabaGlyph';
import { QiblaCompass } from './QiblaCompass';

const openPicker = () => openPath('/place');

function AtTheKaaba() {
  const { t } = useLocale();
  return (
    <HeroCard
      padding="xxl"
      gap="lg"
      style={{ alignItems: 'center', alignSelf: 'center', maxWidth: WIDTH.sheet, width: '100%' }}
    >
      <Disc tone="bright" size={112}>
        <KaabaGlyph size={64} />
      </Disc>
      <AppText variant="section" align="center" role="heading" aria-level={2}>
        {t('qibla.atKaaba.title')}
      </AppText>
      <AppText ink="muted" align="center">
        {t('qibla.atKaaba.message')}
      </AppText>
      <Button kind="gold" title={t('qibla.exactPlace')} onPress={openPicker} />
    </HeroCard>
  );
}

export function QiblaScreen() {
  const { t } = useLocale();
  const place = useSetting('place');
  const name = usePlaceName();
  return (
    <Screen
      isTabRoot
      title={t('common.tabs.qibla')}
      caption={name ? t('qibla.from', { name }) : undefined}
      actions={
        place && (
          <IconButton
            icon={MapPin}
            tone="soft"
            label={t('qibla.changePlace')}
            onPress={openPicker}
          />
        )
      }
    >
      {!place && <PlaceNeeded />}
      {place &&
        (qiblaFrom(place).distanceKm < SACRED_MOSQUE_KM ? (
          <AtTheKaaba />
        ) : (
          <QiblaCompass place={place} />
        ))}
    </Screen>
  );
}
