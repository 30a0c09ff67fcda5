type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Stem}_${PluralForm}` ? `${Stem}_${PluralForm}` : Key;

/** The keys of an English table, with all six Arabic forms of each plural. */
export type ArabicOf<English> = {
  [Key in keyof English as ArabicKey<Key>]: English[Key] extends string
    ? string
    : ArabicOf<English[Key]>;
};
