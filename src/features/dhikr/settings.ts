import * as v from 'valibot';
import { AZKAR_SET_IDS } from '../texts';
import { idSchema, setting } from '../values';
import { sessionSchema } from './azkarSession';
import { FIRST_PROGRAM, goalSchema, tallySchema } from './tasbih';

/** Running counts are here, like the reading position, because each tap stores one. */
export const DHIKR_SETTINGS = {
  counterHaptics: setting(v.boolean(), true),
  tasbihProgram: setting(idSchema, FIRST_PROGRAM),
  tasbihGoal: setting(goalSchema, 100),
  tasbihTallies: setting(v.array(tallySchema), []),
  azkarSessions: setting(v.record(v.picklist(AZKAR_SET_IDS), sessionSchema), {}),
};
