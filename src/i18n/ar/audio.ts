import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/audio';

export const audio: ArabicOf<typeof english.audio> = {
  surah: 'سورة {{name}}',
  liveRadio: 'بث مباشر',
  reciter: 'القارئ',
  styles: { murattal: 'مرتّل', mujawwad: 'مجوّد', muallim: 'المصحف المعلّم' },
};
