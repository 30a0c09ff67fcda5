import { listen } from '../../scripts/serve';
import { TIME_NAMES, timesForDay } from '../../src/features/prayer';
import { addDays, daysBetween } from '../../src/features/time';
import { range } from '../../src/utils/numbers';

const reversed = date => date.split('-').reverse().join('-');

/** The Muslim World League's times for the range and place that the address asks for. */
function calendar({ pathname, searchParams: query }, minutesOff) {
  const [from, to] = /^\/v1\/calendar\/from\/(.+)\/to\/(.+)$/.exec(pathname).slice(1).map(reversed);
  const place = {
    lat: +query.get('latitude'),
    lng: +query.get('longitude'),
    timezone: query.get('timezonestring'),
  };
  const data = range(0, daysBetween(from, to)).map(count => {
    const date = addDays(from, count);
    const times = timesForDay({ ...place, date, method: 0, asrSchool: 'shafi' });
    const timings = TIME_NAMES.map(name => [
      name[0].toUpperCase() + name.slice(1),
      new Date(Date.parse(times[name]) + minutesOff * 60_000)
        .toISOString()
        .replace('.000Z', '+00:00'),
    ]);
    return { date: { gregorian: { date: reversed(date) } }, timings: Object.fromEntries(timings) };
  });
  return JSON.stringify({ code: 200, status: 'OK', data });
}

/** A prayer-times service on loopback. Set `manner` to change how it answers. */
export async function startTimesServer() {
  const server = await listen((request, response) => {
    const url = new URL(request.url, service.address);
    const { status = 200, body, minutesOff = 0, isSilent } = service.manner;
    service.requests.push(url);
    if (isSilent) return;
    response.writeHead(status, {
      'content-type': 'application/json',
      'access-control-allow-origin': '*',
    });
    response.end(body ?? calendar(url, minutesOff));
  });

  const service = {
    address: server.url,
    manner: {},
    requests: [],
    close: server.stop,
  };
  return service;
}
