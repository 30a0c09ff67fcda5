import { bundledZone } from '../../src/features/time';

export function fixedClock(time = '2027-01-07T13:05:00Z', zoneName = 'Europe/London') {
  return {
    now: () => Date.parse(time),
    zone: () => bundledZone(zoneName),
    setTo(newTime: string, newZone = zoneName) {
      time = newTime;
      zoneName = newZone;
    },
  };
}
