import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/today';

export const today: ArabicOf<typeof english.today> = {
  peace: 'السلام',
  uponYou: 'عليكم',
  changePlace: '{{place}}: تغيير المكان',
};
