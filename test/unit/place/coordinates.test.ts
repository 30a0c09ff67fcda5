import fc from 'fast-check';
import { readCoordinates } from '../../../src/features/place/coordinates';
import { localeFor } from '../../../src/i18n/locale';
import { coordinatesLabel } from '../../../src/i18n/labels/placeName';

const near = (lat, lng, digits = 3) => ({
  point: { lat: expect.closeTo(lat, digits), lng: expect.closeTo(lng, digits) },
});

test.each([
  '51.5074, -0.1278',
  '51.5074,-0.1278',
  ' (51.5074 −0.1278). ',
  '51.5074\t-0.1278\n',
  '+51.5074-000.1278',
  '51,5074 -0,1278',
  '51,5074, -0,1278',
  '51,5074;-0,1278',
  '\u200f٥١٫٥٠٧٤، \u061c-٠٫١٢٧٨',
  '۵۱.۵۰۷۴, -۰.۱۲۷۸',
  '51.5074° N, 0.1278° W',
  '51.5074n 0.1278w',
  'N51.5074 W0.1278',
  '0.1278 W, 51.5074 N',
  '51.5074 N, -0.1278 W',
  '51.5074 north 0.1278 west',
  '٥١٫٥٠٧٤ شمالاً ٠٫١٢٧٨ غرباً',
  `51°30'26.6"N 0°07'40.1"W`,
  '51°30′26,6″N, 0°7′40,1″W',
  "51º30’26.6'' -0º7’40.1''",
  'N 51° 30.444 W 000° 07.668',
  '51 30 26.6 N 0 7 40.1 W',
  '51:30:26.6N 0:07:40.1W',
  'Latitude: 51.5074 / Longitude: -0.1278',
  'lng=-0.1278, lat=51.5074',
  'خط العرض: 51.5074 خط الطول: -0.1278',
  'geo:51.5074,-0.1278?z=12',
  'geo:0,0?q=51.5074,-0.1278(Home)',
  'https://www.google.com/maps/@51.5074,-0.1278,15z',
  'https://www.google.com/maps/place/100%/@51.9,-0.9,9z/data=!4m6!3d51.5074!4d-0.1278',
  'https://www.google.com/maps/place/B/@51.9,-0.9,9z/data=!2sA!3d48.85!4d2.35!3m5!3d51.5074!4d-0.1278',
  'https://www.google.com/maps/search/?api=1&query=51.5074%2C-0.1278',
  'google.com/maps/search/51.5074,+-0.1278',
  'https://maps.apple.com/?ll=51.5074,-0.1278&q=Dropped%20Pin',
  'https://www.bing.com/maps?cp=51.5074%7E-0.1278',
  'https://yandex.com/maps/?ll=-0.1278%2C51.5074&z=10',
  'https://www.openstreetmap.org/#map=17/51.5074/-0.1278',
  'https://www.openstreetmap.org/?mlat=51.5074&mlon=-0.1278#map=5/50/3',
])('%j is London', text => expect(readCoordinates(text)).toEqual(near(51.5074, -0.1278)));

test.each([
  ['21,4225,39,8262', 21.4225, 39.8262],
  ['21, 39', 21, 39],
  ['33°55′S 18°25′E', -33.9167, 18.4167],
  ['-90 180', -90, 180],
])('%j is read', (text, lat, lng) => expect(readCoordinates(text)).toEqual(near(lat, lng)));

test.each([
  ['', 'unreadable'],
  ['London', 'unreadable'],
  ['51 N 12 N', 'unreadable'],
  ['-33.9 N, 18.4 E', 'unreadable'],
  [`51°75'N 0°7'W`, 'unreadable'],
  ['51.5, -0.12, 25', 'unreadable'],
  ['51.5', 'incomplete'],
  ['21,39', 'incomplete'],
  [`21°25'`, 'incomplete'],
  ['21 25 N', 'incomplete'],
  ['N 21° 25.35', 'incomplete'],
  ['21,42,39', 'ambiguous'],
  ['21 25 39 49', 'ambiguous'],
  ['21 25,39 49', 'ambiguous'],
  ['106.8, -6.2', 'latitude'],
  ['10, 190', 'longitude'],
  ['https://maps.app.goo.gl/a1B2c3', 'link'],
  ['geo:0,0?q=Baker+Street', 'link'],
  ['https://maps.google.com/?q=12,+5th+Avenue', 'link'],
  ['https://www.google.com/maps/search/7,+26+July+Street', 'link'],
])('%j is refused as %s', (text, problem) => expect(readCoordinates(text)).toEqual({ problem }));

test('a very long text is refused', () => {
  expect(readCoordinates('1 '.repeat(500_000))).toEqual({ problem: 'unreadable' });
});

test('what the app shows can be pasted back, in either language', () => {
  const degrees = most => fc.integer({ min: -most * 100, max: most * 100 }).map(n => n / 100);
  fc.assert(
    fc.property(degrees(90), degrees(180), fc.constantFrom('en', 'ar'), (lat, lng, language) => {
      const locale = localeFor({ language, digits: 'language', hourCycle: 24 });
      expect(readCoordinates(coordinatesLabel({ lat, lng }, locale))).toEqual(near(lat, lng));
    }),
  );
});
