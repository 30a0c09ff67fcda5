import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Flex';
import { Tag } from '../../components/atoms/Tag';
import { withQuery } from '../../features/links';
import type { Reflection } from '../../features/reflections/reflection';
import { useLocale } from '../../hooks/useLocale';
import { useMomentFormat } from '../../hooks/useMomentFormat';
import { openPath } from '../../store/navigator';

const PREVIEW_LINES = 4;
/** More than those lines hold at any width, so that a long text is not laid out unseen. */
const PREVIEW_LENGTH = 800;

export function ReflectionCard({ reflection }: { reflection: Reflection }) {
  const { format } = useLocale();
  const { day } = useMomentFormat();
  const { id, text, themes, updatedAt } = reflection;
  return (
    <Card
      radius="row"
      padding="lg"
      gap="sm"
      testID="reflection"
      onPress={() => openPath(withQuery('/reflections/write', { id }))}
    >
      <Row justify="space-between" gap="xs" wrap>
        <AppText variant="label" ink="heading">
          {format.verse(reflection)}
        </AppText>
        <AppText variant="caption" ink="muted">
          {day(updatedAt)}
        </AppText>
      </Row>
      <AppText language="auto" numberOfLines={PREVIEW_LINES}>
        {text.trim().slice(0, PREVIEW_LENGTH)}
      </AppText>
      {themes.length > 0 && (
        <Row wrap gap="xs">
          {themes.map((theme, at) => (
            <Tag key={at} text={theme} />
          ))}
        </Row>
      )}
    </Card>
  );
}

/** What a `ListScreen` of reflections needs. */
export const REFLECTION_ROWS = {
  keyOf: (reflection: Reflection) => reflection.id,
  renderItem: (reflection: Reflection) => <ReflectionCard reflection={reflection} />,
};
