import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/shell';

export const shell: ArabicOf<typeof english.shell> = {
  tasbih: 'المسبحة',
  duas: 'الأدعية',
  audio: 'الاستماع',
};
