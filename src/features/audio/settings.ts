import * as v from 'valibot';
import { idSchema, setting } from '../values';

export const DEFAULT_RECITER = 'alafasy';
export const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2] as const;
/** Seconds of silence before each repeat. */
export const REPEAT_PAUSES = [0, 1, 2, 3, 5, 10] as const;

export const AUDIO_SETTINGS = {
  reciterId: setting(idSchema, DEFAULT_RECITER),
  playbackSpeed: setting(v.picklist(SPEEDS), 1),
  repeatPause: setting(v.picklist(REPEAT_PAUSES), 0),
};
