import { MINUTE_MS, type Instant } from './days';

/** From `at` on, a zone's clocks are `offset` minutes ahead of UTC. */
export type Change = { at: Instant; offset: number };

const FIRST_SYMBOL = 48;

/**
 * A zone repeats a few kinds of change for decades. So each kind (minutes since the change before,
 * and the new offset) is listed once, and the history is one character a change.
 */
export function packRules(changes: Change[]): string {
  const steps = changes.map(
    ({ at, offset }, index) => `${(at - (changes[index - 1]?.at ?? 0)) / MINUTE_MS},${offset}`,
  );
  const kinds = [...new Set(steps)];
  const history = steps.map(step => String.fromCharCode(FIRST_SYMBOL + kinds.indexOf(step)));
  return [history.join(''), ...kinds].join(' ');
}

export function unpackRules(packed: string): Change[] {
  const [history = '', ...listed] = packed.split(' ');
  const kinds = listed.map(kind => kind.split(',').map(Number) as [number, number]);
  let at = 0;
  return [...history].map(symbol => {
    const [minutes, offset] = kinds[symbol.charCodeAt(0) - FIRST_SYMBOL]!;
    at += minutes * MINUTE_MS;
    return { at, offset };
  });
}
