import moment from 'moment-timezone';
import { packRules, type Change } from '../../../src/features/time/zoneRules';
import type { ContentStep } from '../step';

const FROM = Date.UTC(2010, 0);
const UNTIL = Date.UTC(2100, 0);

function rulesOf(name: string): string {
  const zone = moment.tz.zone(name)!;
  const changes: Change[] = [FROM, ...zone.untils.filter(at => at > FROM && at < UNTIL)].map(
    at => ({ at, offset: -zone.utcOffset(at) }),
  );
  return packRules(changes);
}

export const step: ContentStep = {
  build(out) {
    const rules: string[] = [];
    const zones: Record<string, number> = {};
    for (const name of moment.tz.names()) {
      const packed = rulesOf(name);
      if (!rules.includes(packed)) rules.push(packed);
      zones[name] = rules.indexOf(packed);
    }
    out.table('zones', { zones, rules });
    return `${Object.keys(zones).length} zones, rules of ${moment.tz.dataVersion}`;
  },
};
