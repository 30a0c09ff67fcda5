import table from '../../generated/tables/zones.json';
import { lastAtOrBelow } from '../../utils/numbers';
import type { Instant } from './days';
import { unpackRules } from './zoneRules';

/** A time zone. `offsetAt` gives the minutes by which its clocks are ahead of UTC. */
export type Zone = { name: string; offsetAt: (instant: Instant) => number };

const RULE_OF_ZONE: Record<string, number> = table.zones;
const opened = new Map<string, Zone>();

export const zoneNames = (): string[] => Object.keys(RULE_OF_ZONE);

export const isZoneName = (name: string): boolean => typeof RULE_OF_ZONE[name] === 'number';

/** A zone by the bundled rules, which cover 2010 to 2099. */
export function bundledZone(name: string): Zone {
  let zone = opened.get(name);
  if (!zone) {
    if (!isZoneName(name)) throw new RangeError(`Unknown time zone: ${name}`);
    const changes = unpackRules(table.rules[RULE_OF_ZONE[name]!]!);
    const starts = changes.map(change => change.at);
    zone = { name, offsetAt: at => changes[Math.max(0, lastAtOrBelow(starts, at))]!.offset };
    opened.set(name, zone);
  }
  return zone;
}

/** The clock that a place's times are shown on: the phone's own when it is in that zone. */
export const displayZone = (placeZone: string, phone: Zone): Zone =>
  RULE_OF_ZONE[placeZone] === RULE_OF_ZONE[phone.name] ? phone : bundledZone(placeZone);
