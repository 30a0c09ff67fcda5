import type { View } from 'react-native';
import type { Drawing } from '../features/cards';

/** A phone captures `view`, which shows the drawing at full size. A browser paints it anew. */
export type Picture = { name: string; drawing: Drawing; view: View };

export interface Pictures {
  savesTo: 'photos' | 'downloads';
  /** False if the user has not allowed it. */
  save(picture: Picture): Promise<boolean>;
  /** Absent where the system has no share sheet for files. Dismissing the sheet is no fault. */
  share?: (picture: Picture) => Promise<void>;
}
