import { useState } from 'react';
import { Button } from '../atoms/Button';
import { NumberField } from './NumberField';

type Props = {
  label: string;
  hideLabel?: boolean;
  hintOf?: (typed: number) => string;
  initial: number;
  min: number;
  max: number;
  action: string;
  onSubmit: (value: number) => unknown;
};

/** Asks for one whole number, which counts only once it is submitted. */
export function NumberForm({ initial, hintOf, action, onSubmit, ...field }: Props) {
  const [value, setValue] = useState<number | null>(initial);
  const submit = () => value !== null && onSubmit(value);

  return (
    <>
      <NumberField
        {...field}
        hint={value === null ? undefined : hintOf?.(value)}
        value={value}
        onChange={setValue}
        onSubmitEditing={submit}
      />
      <Button title={action} disabled={value === null} onPress={submit} />
    </>
  );
}
