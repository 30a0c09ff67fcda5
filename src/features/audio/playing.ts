import type { Reciter, Station, Talk } from './catalogue';
import type { Plan, Step } from './plan';

/** `reciter` is null for the moment that the catalogue takes to open. */
export type Recitation = { kind: 'recitation'; reciter: Reciter | null; plan: Plan; step: Step };

/** What the one player holds. */
export type Playing =
  | Recitation
  | { kind: 'talk'; talk: Talk }
  | { kind: 'radio'; station: Station }
  | { kind: 'adhan'; title: string };

/** How far a talk moves on Back and Forward. */
export const JUMP_SECONDS = 15;
