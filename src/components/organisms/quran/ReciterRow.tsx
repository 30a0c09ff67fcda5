import Mic from 'lucide-react-native/icons/mic';
import { useLocale } from '../../../hooks/useLocale';
import { useReciters } from '../../../hooks/useReciters';
import { reciterName } from '../../../i18n/labels/playingTitles';
import { openPath } from '../../../store/navigator';
import { ListRow } from '../../molecules/ListRow';

const openPicker = () => openPath('/audio/reciters');

/** The present reciter. In a sheet, give an `onPress` that closes it and then opens the picker. */
export function ReciterRow({ onPress = openPicker }: { onPress?: () => void }) {
  const locale = useLocale();
  const { chosen } = useReciters();
  return (
    <ListRow
      icon={Mic}

      title={locale.t('audio.reciter')}
      value={chosen && reciterName(locale, chosen)}
      onPress={onPress}
    />
  );
}
