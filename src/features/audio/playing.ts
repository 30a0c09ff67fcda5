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

export type PlayedTime = { position: number; duration: number };

/** A talk that was left in its last seconds starts again from the beginning. */
export const isHeardThrough = ({ position, duration }: PlayedTime) =>
  duration > 0 && duration - position <= Math.min(JUMP_SECONDS, duration / 20);
