import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '../../components/atoms/Disc';
import { Column, Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { Touch } from '../../components/atoms/Touch';
import { CARD_HEIGHTS } from '../../features/cards';
import { useLocale } from '../../hooks/useLocale';
import { BACKDROP_IDS, drawBackdrop, type BackdropId } from '../../theme/cards/backdrops';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { inChunks } from '../../utils/lists';
import { Figures } from './Figures';

const IN_A_ROW = 5;

/** More than a square card's, so that the ornament can be told at a thumb's size. */
const SWATCH_REACH = 380;

type Props = { value: BackdropId; onChange: (backdrop: BackdropId) => void };

function Swatch({ id, value, onChange }: Props & { id: BackdropId }) {
  const { t } = useLocale();
  const { faintLine } = useTheme();
  const figures = useMemo(() => drawBackdrop(id, CARD_HEIGHTS.square, SWATCH_REACH), [id]);
  return (
    <Touch
      role="radio"
      aria-checked={id === value}
      label={t(`cards.backdrops.${id}`)}
      onPress={() => onChange(id)}
      style={[styles.swatch, { borderColor: faintLine }]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Figures figures={figures} height={CARD_HEIGHTS.square} />
      </View>
      {id === value && (
        <Disc size={26} tone="bright">
          <Icon icon={Check} size={16} />
        </Disc>
      )}
    </Touch>
  );
}

export function BackdropPicker(choice: Props) {
  const { t } = useLocale();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('cards.parts.background')}>
      {inChunks(BACKDROP_IDS, IN_A_ROW).map(ids => (
        <Row key={ids[0]} gap="sm">
          {ids.map(id => (
            <Swatch key={id} id={id} {...choice} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: SPACE.md,
    overflow: 'hidden',
  },
});
