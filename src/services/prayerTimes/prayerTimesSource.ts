import type { AsrSchool } from '../../features/prayer';
import type { Calculation } from '../../features/prayer/calculation';
import type { OnlineDay } from '../../features/prayer/refinement';
import type { Day } from '../../features/time';

export const SERVICE_TIMEOUT_MS = 8000;

type Details = { address: string } & Omit<Calculation, 'lat' | 'lng' | 'method' | 'asrSchool'>;

export interface PrayerTimesSource {
  /** Rejects if the service is slow, unreachable, refuses, or gives none of the days asked for. */
  fetchDays(
    lat: number,
    lng: number,
    method: number,
    asrSchool: AsrSchool,
    from: Day,
    days: number,
    details: Details,
  ): Promise<OnlineDay[]>;
}
