import Download from 'lucide-react-native/icons/download';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column, Row } from '../../components/atoms/Flex';
import { EmptyState } from '../../components/molecules/EmptyState';
import { HeroCard } from '../../components/molecules/HeroCard';
import { ListRow } from '../../components/molecules/ListRow';
import { Loaded } from '../../components/molecules/Loaded';
import { ListScreen } from '../../components/organisms/ListScreen';
import { downloadableOf, inListOrder, type Downloadable } from '../../features/audio/downloads';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { discardDownload, startDownloads, useDownloads } from '../../store/audio/downloadsStore';
import { replacePath } from '../../store/navigator';
import { confirmDelete, DownloadButtons } from './library/DownloadButtons';
import { DownloadStatus } from './library/DownloadStatus';
import { RecitedSurahRow, TalkRow } from './library/ItemRows';
import { sizeLabel } from './library/sizeLabel';
import { useLibrary } from './library/useLibrary';

const useIdsIn = (...states: string[]) =>
  useDownloads(useShallow(all => Object.keys(all).filter(id => states.includes(all[id]!.state))));

type Groups = Record<'active' | 'failed' | 'saved', string[]>;

function StorageHero({ active, failed, saved, onRetry }: Groups & { onRetry: () => unknown }) {
  const locale = useLocale();
  const { t } = locale;
  const services = useServices();
  const bytes = useDownloads(all =>
    Object.values(all).reduce((sum, each) => sum + (each?.state === 'saved' ? each.bytes : 0), 0),
  );
  const unfinished = [...active, ...failed];
  const discard = (ids: string[]) => Promise.all(ids.map(id => discardDownload(services, id)));
  const deleteAll = async () => (await confirmDelete(locale, 'all', bytes)) && discard(saved);

  return (
    <HeroCard gap="lg" testID="storage">
      <Column gap="xs">
        <AppText variant="overline" ink="accent">
          {t('audio.onDevice')}
        </AppText>
        <AppText variant="title">{sizeLabel(locale, bytes)}</AppText>
        <AppText variant="small" ink="muted">
          {t('audio.savedCount', { count: saved.length })}
        </AppText>
      </Column>
      <Row wrap gap="sm">
        {failed.length > 0 && (
          <Button compact kind="gold" title={t('audio.retryAll')} onPress={onRetry} />
        )}
        {unfinished.length > 0 ? (
          <Button
            compact
            kind="soft"
            title={t('audio.cancelAll')}
            onPress={() => discard(unfinished)}
          />
        ) : (
          <Button compact kind="soft" title={t('audio.deleteAll')} onPress={deleteAll} />
        )}
      </Row>
    </HeroCard>
  );
}

function LibraryRow({ id, item }: { id: string; item: Downloadable | null }) {
  const name = useLocale().t('audio.retired');
  if (item)
    return 'talk' in item ? <TalkRow {...item} /> : <RecitedSurahRow {...item} namesReciter />;
  return (
    <ListRow tone="card" title={name} actions={<DownloadButtons {...{ id, name, item }} />}>
      <DownloadStatus id={id} />
    </ListRow>
  );
}

export function DownloadsScreen() {
  const { t } = useLocale();
  const services = useServices();
  const library = useLibrary();
  const active = useIdsIn('running', 'waiting');
  const failed = useIdsIn('offline', 'full');
  const saved = useIdsIn('saved');
  const ids = library.data ? [...active, ...failed, ...inListOrder(saved)] : [];
  const itemOf = (id: string) => downloadableOf(id, library.data!.reciters, library.data!.talks);
  const onRetry = () =>
    startDownloads(
      services,
      failed.flatMap(id => itemOf(id) ?? []),
    );

  const none = () => (
    <EmptyState
      icon={Download}
      title={t('audio.noDownloads.title')}
      message={t('audio.noDownloads.message')}
      action={{ title: t('audio.idle.action'), onPress: () => replacePath('/audio') }}
    />
  );
  return (
    <ListScreen
      title={t('audio.downloads')}
      items={ids}
      keyOf={id => id}
      renderItem={id => <LibraryRow id={id} item={itemOf(id)} />}
      empty={<Loaded query={library}>{none}</Loaded>}
    >
      {ids.length > 0 && <StorageHero {...{ active, failed, saved, onRetry }} />}
    </ListScreen>
  );
}
