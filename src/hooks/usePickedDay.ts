import { useState } from 'react';
import type { Day } from '../features/time';

/** A day that the user picked. It is dropped when `today` moves on, as a screen may stay open for days. */
export function usePickedDay(today: Day) {
  const [picked, setPicked] = useState<{ day?: Day; on: Day }>();
  const pick = (day?: Day) => setPicked({ day, on: today });
  return [picked?.on === today ? picked.day : undefined, pick] as const;
}
