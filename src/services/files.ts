/** A file that the user chose. Check `bytes` against your limit before reading it. */
export type PickedFile = { name: string; bytes: number; text: () => Promise<string> };

export type TextFile = { name: string; type: string; text: string };

export interface Files {
  /** Null if the user dismisses the picker. */
  pick(): Promise<PickedFile | null>;
  /** Lets the user put a file where they like. False if they dismiss the dialog. */
  save(file: TextFile): Promise<boolean>;
}
