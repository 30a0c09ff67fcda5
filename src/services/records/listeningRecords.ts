import type { Instant } from '../../features/time';
import { momentOf } from '../../features/values';
import type { RecordReader, RecordWriter } from '../database/records';
import { RADIO_FAVOURITES, TALK_POSITIONS } from '../database/tables';

export const pinnedStations = async (records: RecordReader) =>
  (await records.all(RADIO_FAVOURITES, 'ORDER BY pinnedAt')).map(({ stationId }) => stationId);

/** A new pin goes last, even if the clock has been set back. */
export async function togglePin(records: RecordWriter, stationId: string, now: Instant) {
  const pins = await records.all(RADIO_FAVOURITES);
  if (pins.some(pin => pin.stationId === stationId)) {
    return records.remove(RADIO_FAVOURITES, 'WHERE stationId = ?', [stationId]);
  }
  const pinnedAt = momentOf(Math.max(now, ...pins.map(pin => Date.parse(pin.pinnedAt) + 1)));
  return records.put(RADIO_FAVOURITES, { stationId, pinnedAt });
}

/** Where each talk was left, the last heard first. */
export const talkPositions = (records: RecordReader) =>
  records.all(TALK_POSITIONS, 'ORDER BY heardAt DESC');

export const talkPosition = async (records: RecordReader, talkId: string) =>
  (await records.all(TALK_POSITIONS, 'WHERE talkId = ?', [talkId]))[0];
