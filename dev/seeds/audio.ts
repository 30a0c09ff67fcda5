import { addDays } from '../../src/features/time';
import { RADIO_FAVOURITES, TALK_POSITIONS } from '../../src/services/database/tables';
import { range } from '../../src/utils/numbers';
import type { Seeder } from './seeder';

const STATIONS = ['mishary_alafasi', 'cairo', 'sakeenah', 'maher', 'tarateel', 'fares_abbad'];
const TALKS = range(1, 29).flatMap(number => [`smith-${number}`, `sharawi-${number}`]);

export const seedAudio: Seeder = async (records, { today, days }) => {
  const evening = (ago: number) => `${addDays(today, -ago)}T19:30:00.000Z`;
  const count = Math.ceil(days / 4);
  await records.put(
    RADIO_FAVOURITES,
    STATIONS.slice(0, count).map((stationId, at) => ({ stationId, pinnedAt: evening(days - at) })),
  );
  await records.put(
    TALK_POSITIONS,
    TALKS.slice(0, count).map((talkId, at) => ({
      talkId,
      position: at % 5 === 0 ? 1260 : 3370,
      duration: 3370,
      heardAt: evening(1 + at * 4),
    })),
  );
};
