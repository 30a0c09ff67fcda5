// Metro loads a named import at its first use, but a default one at start-up.
import { create } from 'axios';
import { addDays, bundledZone } from '../../features/time';
import { calendarQuery } from './calendarQuery';
import { readCalendar, reversedDate } from './calendarReply';
import { SERVICE_TIMEOUT_MS, type PrayerTimesSource } from './prayerTimesSource';

/** Asks the service at the user's address, in the calendar format of docs/prayer-times.md. */
export const httpTimesSource = (timeout = SERVICE_TIMEOUT_MS): PrayerTimesSource => ({
  async fetchDays(lat, lng, method, asrSchool, from, days, { address, ...details }) {
    const last = addDays(from, days - 1);
    const { data } = await create({ timeout, withCredentials: false }).get<unknown>(
      `${address}/v1/calendar/from/${reversedDate(from)}/to/${reversedDate(last)}`,
      { params: calendarQuery({ lat, lng, method, asrSchool, ...details }) },
    );
    const asked = readCalendar(data, bundledZone(details.timezone)).filter(
      ({ date, dhuhr }) => dhuhr && date >= from && date <= last,
    );
    if (asked.length === 0) throw new Error('The reply holds none of the days asked for');
    return asked.slice(0, days);
  },
});
