import { bundledZone, isZoneName, type Instant, type Zone } from '../features/time';

export interface Clock {
  now(): Instant;
  /** The phone's own zone. It is the same object until the phone's zone changes. */
  zone(): Zone;
}

const ZONE_CHECK_MS = 1000;

const offsetAt = (instant: Instant) => 0 - new Date(instant).getTimezoneOffset();

/** Hermes keeps the offsets of the zone that it started in, so after a journey `Date` is wrong. */
const zoneEntered = (name: string): Zone =>
  isZoneName(name) ? bundledZone(name) : { name, offsetAt };

export function systemClock(readZoneName: () => string): Clock {
  let zone: Zone = { name: '', offsetAt };
  let checkedAt = -Infinity;
  return {
    now: () => Date.now(),
    zone() {
      if (Math.abs(Date.now() - checkedAt) >= ZONE_CHECK_MS) {
        checkedAt = Date.now();
        const name = readZoneName();
        if (name !== zone.name) zone = zone.name ? zoneEntered(name) : { name, offsetAt };
      }
      return zone;
    },
  };
}
