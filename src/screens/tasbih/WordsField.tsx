import { TextField } from '../../components/atoms/TextField';
import { wordsProblem } from '../../features/dhikr/programDraft';
import { PROGRAM_LIMITS } from '../../features/dhikr/tasbih';
import { useLocale } from '../../hooks/useLocale';

type Props = {
  field: 'name' | 'phrase';
  value: string;
  onChangeText: (text: string) => void;
  /** An empty field is no fault until Save has been tried. */
  isChecked: boolean;
  autoFocus?: boolean;
};

export function WordsField({ field, isChecked, ...input }: Props) {
  const { t } = useLocale();
  const problem = wordsProblem(field, input.value);
  const errors = {
    missing: isChecked ? t(`dhikr.builder.missing.${field}`) : null,
    tooLong: t('dhikr.tooLong', { most: PROGRAM_LIMITS[field] }),
  };
  return (
    <TextField {...input} label={t(`dhikr.builder.${field}`)} error={problem && errors[problem]} />
  );
}
