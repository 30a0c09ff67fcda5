import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/place';

export const place: ArabicOf<typeof english.place> = {
  coordinatesLabel: '{{lat}}° {{latSide}}، {{lng}}° {{lngSide}}',
  sides: { north: 'شمالًا', south: 'جنوبًا', east: 'شرقًا', west: 'غربًا' },
};
