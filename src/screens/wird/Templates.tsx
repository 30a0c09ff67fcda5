import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Flex';
import { ListRow } from '../../components/molecules/ListRow';
import { Loaded } from '../../components/molecules/Loaded';
import type { WirdTemplate } from '../../features/texts';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { useWriteToday } from '../../hooks/useWird';
import { loadWirdTemplates } from '../../services/content/texts';
import { addToWird } from '../../services/records/wirdRecords';

/** Choosing a template adds the items that the wird lacks, and removes none. */
export function Templates({ onChosen }: { onChosen?: () => void }) {
  const { t, language } = useLocale();
  const write = useWriteToday();

  async function choose({ items }: WirdTemplate) {
    if (await write((records, today) => addToWird(records, today, items))) onChosen?.();
  }
  return (
    <Column gap="md">
      <Loaded query={useContent(['wirdTemplates'], loadWirdTemplates)}>
        {templates =>
          templates.map(template => (
            <ListRow
              key={template.id}
              tone="card"
              title={template.title[language]}
              hint={template.description[language]}
              onPress={() => choose(template)}
            >
              <AppText variant="label" ink="accent">
                {t('dhikr.wird.items', { count: template.items.length })}
              </AppText>
            </ListRow>
          ))
        }
      </Loaded>
    </Column>
  );
}
