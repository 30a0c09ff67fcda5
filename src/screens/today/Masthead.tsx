import MapPin from 'lucide-react-native/icons/map-pin';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Flex';
import { Mark } from '../../components/atoms/Mark';
import { useLocale } from '../../hooks/useLocale';
import { usePlaceName } from '../../hooks/usePlaceName';
import { openPath } from '../../store/navigator';
import { useTheme } from '../../theme/useTheme';

export function Masthead() {
  const { t } = useLocale();
  // A wide screen's side rail already bears the mark.
  const { isWide } = useTheme();
  const place = usePlaceName();
  return (
    <Row justify="space-between" gap="sm" wrap>
      <Row gap="xs">
        {!isWide && <Mark size={36} />}
        <AppText variant="section" ink="heading">
          {t('common.appName')}
        </AppText>
      </Row>
      {!!place && (
        <Button
          compact
          kind="soft"
          icon={MapPin}
          title={place}
          label={t('today.changePlace', { place })}
          onPress={() => openPath('/place')}
        />
      )}
    </Row>
  );
}
