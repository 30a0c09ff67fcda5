import Check from 'lucide-react-native/icons/check';
import { pageMark } from '../../services/pageMarks';
import { SPACE } from '../../theme/metrics';
import { useSurface } from '../../theme/useTheme';
import { Button } from '../atoms/Button';
import { Card } from '../atoms/Card';
import { Row } from '../atoms/Flex';

export type Option<T> = { value: T; label: string; hint?: string };

export type ChoiceProps<T> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: NoInfer<T> | null;
  onChange: (value: T) => void;
  /** Arrow keys move without choosing, as they must where a choice opens or closes something. */
  waitsForPress?: boolean;
};

const SEGMENT = { flexGrow: 1, paddingHorizontal: SPACE.md };
const TRACK = { flexDirection: 'row', flexWrap: 'wrap' } as const;

function radios<T>(
  { options, value, onChange, waitsForPress }: ChoiceProps<T>,
  idle: 'plain' | 'soft',
) {
  return options.map(option => {
    const isChosen = option.value === value;
    return (
      <Button
        key={String(option.value)}
        compact
        role="radio"
        aria-checked={isChosen}
        kind={isChosen ? 'primary' : idle}
        icon={isChosen && idle === 'soft' ? Check : undefined}
        title={option.label}
        onPress={() => void onChange(option.value)}
        style={idle === 'plain' && SEGMENT}
        {...(waitsForPress && pageMark('waitsForPress'))}
      />
    );
  });
}

/** One of two to four, in a single track. */
export function Segmented<T>(props: ChoiceProps<T>) {
  const { inset } = useSurface();
  return (
    <Card
      role="radiogroup"
      label={props.label}
      tone={inset === 'deep' ? 'page' : inset}
      padding="xs"
      gap="none"
      style={TRACK}
    >
      {radios(props, 'plain')}
    </Card>
  );
}

/** One of several, as pills that wrap. */
export function Chips<T>(props: ChoiceProps<T>) {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={props.label}>
      {radios(props, 'soft')}
    </Row>
  );
}
