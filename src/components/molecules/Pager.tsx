import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { IconButton } from '../atoms/IconButton';

type Step = { label: string; onPress: () => void; disabled?: boolean };

type Props = { title: string; caption?: string; previous: Step; next: Step };

/** A title between two round arrows, for moving by day, week or month. */
export function Pager({ title, caption, previous, next }: Props) {
  return (
    <Row gap="sm">
      <IconButton icon={ChevronLeft} mirrors tone="soft" {...previous} />
      <Column grow aria-live="polite">
        <AppText variant="subtitle" ink="heading" align="center">
          {title}
        </AppText>
        {!!caption && (
          <AppText variant="label" ink="accent" align="center">
            {caption}
          </AppText>
        )}
      </Column>
      <IconButton icon={ChevronRight} mirrors tone="soft" {...next} />
    </Row>
  );
}
