import Search from 'lucide-react-native/icons/search';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Icon } from '../../components/atoms/Icon';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';

const ACROSS = { width: '100%', flexDirection: 'row', alignItems: 'center' } as const;

/** Looks like the search field that it leads to. */
export function SearchLink() {
  const { t } = useLocale();
  return (
    <Card
      tone="panel"
      radius="row"
      padding="lg"
      onPress={() => openPath('/quran/search')}
      style={ACROSS}
    >
      <Icon icon={Search} ink="muted" size={20} />
      <AppText ink="muted">{t('reader.search')}</AppText>
    </Card>
  );
}
