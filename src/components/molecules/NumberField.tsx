import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { parseWhole } from '../../utils/digits';
import { clamp } from '../../utils/numbers';
import { Row } from '../atoms/Flex';
import { IconButton } from '../atoms/IconButton';
import { TextField, type TextFieldProps } from '../atoms/TextField';

type Props = Pick<
  TextFieldProps,
  'label' | 'hint' | 'hideLabel' | 'testID' | 'onSubmitEditing' | 'autoFocus'
> & {
  value: number | null;
  /** Gets null while what is typed is not a number in range. A setting simply ignores that. */
  onChange: (value: number | null) => void;
  min: number;
  max: number;
  step?: number;
};

const ARABIC_LETTER_MARK = '\u061c';

/** A field runs left to right, so without this mark a sign would follow its number in Arabic. */
const withSignOnRight = (text: string) => text.replace(/^(?=[-−+])/, ARABIC_LETTER_MARK);

/** A whole number, typed in either kind of digit or stepped with its two buttons. */
export function NumberField({ value, onChange, min, max, step = 1, ...field }: Props) {
  const { t, format, isRtl } = useLocale();
  const { device } = useServices();
  const [typed, setTyped] = useState<{ text: string; gave: number | null; over: number | null }>();
  const isCurrent =
    typed && (value === typed.gave || (typed.gave === null && value === typed.over));
  const shown = isCurrent ? typed.text : format.digits(value ?? '');

  function type(marked: string) {
    const text = marked.replaceAll(ARABIC_LETTER_MARK, '');
    const parsed = parseWhole(text);
    const gave = parsed !== null && parsed >= min && parsed <= max ? parsed : null;
    setTyped({ text, gave, over: value });
    onChange(gave);
  }
  function move(by: number) {
    setTyped(undefined);
    const next = clamp((value ?? parseWhole(typed?.text ?? '') ?? min) + by, min, max);
    onChange(next);
    device.announce(format.digits(next));
  }

  return (
    <TextField
      {...field}
      value={isRtl ? withSignOnRight(shown) : shown}
      onChangeText={type}
      error={isCurrent && typed.gave === null ? t('common.outOfRange', { min, max }) : null}
      inputMode={min < 0 ? 'text' : 'numeric'}
      selectTextOnFocus
      trailing={
        <Row gap="none">
          <IconButton
            icon={Minus}
            label={t('common.decrease', { label: field.label })}
            disabled={value === min}
            onPress={() => move(-step)}
          />
          <IconButton
            icon={Plus}
            label={t('common.increase', { label: field.label })}
            disabled={value === max}
            onPress={() => move(step)}
          />
        </Row>
      }
    />
  );
}
