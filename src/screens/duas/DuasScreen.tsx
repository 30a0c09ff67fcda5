import Bell from 'lucide-react-native/icons/bell';
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import List from 'lucide-react-native/icons/list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton } from '../../components/atoms/IconButton';
import { Loaded } from '../../components/molecules/Loaded';
import { RowGroup } from '../../components/molecules/Section';
import { AlertsNotice } from '../../components/organisms/alerts/AlertsNotice';
import { DailyReminderRows } from '../../components/organisms/alerts/DailyReminderRows';
import { BadLink } from '../../components/organisms/BadLink';
import { ScreenFrame, usePageColumn } from '../../components/organisms/ScreenFrame';
import { Sheet } from '../../components/organisms/Sheet';
import { joinReads } from '../../hooks/joinReads';
import { useLocale } from '../../hooks/useLocale';
import { useParams, useSetParams } from '../../hooks/useParams';
import { useRecords } from '../../hooks/useRecords';
import { useSheet } from '../../hooks/useSheet';
import { useDuas } from '../../hooks/useTexts';
import { DUA_FAVOURITES } from '../../services/database/tables';
import { readFavouriteDuas } from '../../services/records/duaRecords';
import { openPath } from '../../store/navigator';
import { useTheme } from '../../theme/useTheme';
import { DuaDeck } from './DuaDeck';

export function DuasScreen() {
  const { t } = useLocale();
  const { isWide } = useTheme();
  const column = usePageColumn();
  const { id, list } = useParams();
  const setParams = useSetParams();
  const sheet = useSheet();
  const duas = useDuas();
  const favourites = useRecords(['favouriteDuas'], [DUA_FAVOURITES], readFavouriteDuas);

  if (id && duas.data?.duas.every(dua => dua.id !== id))
    return <BadLink reason={t('dhikr.duas.unknown')} />;

  const actions = (
    <>
      {!isWide && (
        <IconButton
          icon={list ? GalleryHorizontal : List}
          label={t(list ? 'dhikr.duas.asCards' : 'dhikr.duas.asList')}
          onPress={() => setParams({ list: list ? undefined : '1' })}
        />
      )}
      <IconButton icon={Bell} label={t('dhikr.duas.reminder')} onPress={sheet.show} />
      <IconButton
        icon={NotebookPen}
        label={t('worship.tools.mine.title')}
        onPress={() => openPath('/duas/mine')}
      />
    </>
  );
  return (
    <ScreenFrame title={t('worship.tools.duas.title')} actions={actions}>
      {duas.data && favourites.data ? (
        // Here and not around the app, whose start would then load Gesture Handler and Reanimated.
        <GestureHandlerRootView>
          <DuaDeck collection={duas.data} favourites={favourites.data} />
        </GestureHandlerRootView>
      ) : (
        <View style={column}>
          <Loaded query={joinReads([duas, favourites], undefined)}>{() => null}</Loaded>
        </View>
      )}
      <Sheet {...sheet.props} title={t('dhikr.duas.reminder')}>
        <RowGroup>
          <DailyReminderRows kind="dua" />
        </RowGroup>
        <AlertsNotice />
      </Sheet>
    </ScreenFrame>
  );
}
