import MapPin from 'lucide-react-native/icons/map-pin';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Flex';
import { Mark } from '../../components/atoms/Mark';
import { useLocale } from '../../hooks/useLocale';
import { usePlaceName } from '../../hooks/usePlaceName';
import { openPath } from '../../store/navigator';

export function Masthead() {
  const { t } = useLocale();
  const place = usePlaceName();
  return (
    <Row justify="space-between" gap="sm" wrap>
      <Row gap="xs">
        <Mark size={36} />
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
