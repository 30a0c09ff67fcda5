import type { ScreenMap } from '../screenMap';
import { ALERTS_SCREENS } from './alerts';
import { AUDIO_SCREENS } from './audio';
import { BACKUP_SCREENS } from './backup';
import { CARDS_SCREENS } from './cards';
import { DHIKR_SCREENS } from './dhikr';
import { LEARN_SCREENS } from './learn';
import { PLACE_SCREENS } from './place';
import { PRAYER_SCREENS } from './prayer';
import { READER_SCREENS } from './reader';
import { SETTINGS_SCREENS } from './settings';
import { STUDY_SCREENS } from './study';

export const SCREENS: ScreenMap = {
  ...ALERTS_SCREENS,
  ...AUDIO_SCREENS,
  ...BACKUP_SCREENS,
  ...CARDS_SCREENS,
  ...DHIKR_SCREENS,
  ...LEARN_SCREENS,
  ...PLACE_SCREENS,
  ...PRAYER_SCREENS,
  ...READER_SCREENS,
  ...SETTINGS_SCREENS,
  ...STUDY_SCREENS,
};
