import { useLocale } from '../../../hooks/useLocale';
import type { Snapshot } from '../../../services/backup/snapshot';
import { groupedBy } from '../../../utils/lists';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Row } from '../../atoms/Flex';

/** How many records of each kind a file holds. Kinds with no name of their own are added up. */
export function BackupContents({ snapshot }: { snapshot: Snapshot }) {
  const { t, format } = useLocale();
  const names: Record<string, string> = t('backup.kinds', { returnObjects: true });
  const other = t('backup.otherRecords');
  const tables = groupedBy(Object.entries(snapshot.records), ([table]) => names[table] ?? other);

  return (
    <Card tone="panel" radius="row" padding="lg" gap="sm">
      <AppText variant="small">{t('backup.allSettings')}</AppText>
      {[...Object.values(names), other].map(name => {
        const count = tables.get(name)?.reduce((sum, [, rows]) => sum + rows.length, 0) ?? 0;
        return (
          count > 0 && (
            <Row key={name} accessible>
              <AppText variant="small" grow>
                {name}
              </AppText>
              <AppText variant="label" ink="accent">
                {format.grouped(count)}
              </AppText>
            </Row>
          )
        );
      })}
    </Card>
  );
}
