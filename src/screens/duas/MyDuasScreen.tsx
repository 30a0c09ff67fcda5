import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Flex';
import { Tag } from '../../components/atoms/Tag';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Loaded } from '../../components/molecules/Loaded';
import { ListScreen } from '../../components/organisms/ListScreen';
import type { PersonalDua } from '../../features/dhikr/personalDua';
import { withQuery } from '../../features/links';
import { useGrowingLimit } from '../../hooks/useGrowingLimit';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useLocale } from '../../hooks/useLocale';
import { useRecords } from '../../hooks/useRecords';
import { PERSONAL_DUAS } from '../../services/database/tables';
import { readPersonalDuas } from '../../services/records/duaRecords';
import { openPath } from '../../store/navigator';

const cardOf = ({ id, text, people }: PersonalDua) => (
  <Card
    testID="my-dua"
    onPress={() => openPath(withQuery('/duas/write', { id }))}
    style={{ flexGrow: 1 }}
  >
    {text !== '' && (
      <AppText language="auto" numberOfLines={12}>
        {text}
      </AppText>
    )}
    {people.length > 0 && (
      <Row wrap gap="sm">
        {people.map(name => (
          <Tag key={name} tone="gold" icon={User} text={name} />
        ))}
      </Row>
    )}
  </Card>
);

export function MyDuasScreen() {
  const { t } = useLocale();
  const { limit, growPast } = useGrowingLimit();
  const mine = useRecords(
    ['personalDuas', limit],
    [PERSONAL_DUAS],
    records => readPersonalDuas(records, limit),
    { keepPrevious: true, paused: !useIsInFront() },
  );
  return (
    <ListScreen
      title={t('worship.tools.mine.title')}
      caption={t('dhikr.mine.private')}
      items={mine.data ?? []}
      keyOf={dua => dua.id}
      renderItem={cardOf}
      firstRows={5}
      onEndReached={() => growPast(mine.data?.length ?? 0)}
      empty={
        <Loaded query={mine}>
          {() => (
            <EmptyState
              icon={NotebookPen}
              title={t('dhikr.mine.emptyTitle')}
              message={t('dhikr.mine.emptyMessage')}
            />
          )}
        </Loaded>
      }
      footer={
        <Button icon={Plus} title={t('dhikr.mine.write')} onPress={() => openPath('/duas/write')} />
      }
    />
  );
}
