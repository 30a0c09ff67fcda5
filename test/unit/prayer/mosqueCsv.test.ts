import fc from 'fast-check';
import { TIME_NAMES } from '../../../src/features/prayer';
import { FileFault } from '../../../src/features/prayer/mosque/fileFault';
import { readMosqueCsv } from '../../../src/features/prayer/mosque/readMosqueCsv';
import { clockOfMinutes } from '../../../src/features/time';

const HEADER = 'Date,Fajr,Sunrise,Dhuhr,Asr,Maghrib,Isha';
const TIMES = '01:52,04:35,13:14,18:52,21:44,22:54';
const CLEAN = [`2026-06-01,${TIMES}`, `2026-06-02,${TIMES}`];
const CONTEXT = { fileName: 'times.csv', today: '2026-05-20', asrSchool: 'hanafi' };

function read(lines, context = {}) {
  try {
    return readMosqueCsv(lines.join('\n'), { ...CONTEXT, ...context }).days.map(
      ({ day, minutes }) =>
        [
          day,
          ...TIME_NAMES.map(name => (minutes[name] >= 0 ? clockOfMinutes(minutes[name]) : '')),
        ].join(),
    );
  } catch (error) {
    if (error instanceof FileFault) return { reason: error.reason, ...error.where };
    throw error;
  }
}

const dated = (...dates) => [HEADER, ...dates.map(date => `"${date}",${TIMES}`)];
const timed = (times, header = [HEADER]) => [
  ...header,
  `2026-06-01,${times}`,
  `2026-06-02,${times}`,
];
const daysOf = (lines, context?) => read(lines, context).map(line => line.slice(0, 10));

test.each(
  Object.entries({
    'a title, empty rows and a footnote': [
      'Central Mosque, 12 High St, BD4',
      ',,,',
      HEADER,
      CLEAN[0],
      '',
      CLEAN[1],
      'Jumu’ah,1:30,2:15',
      'Call 01274 000000',
    ],
    'a title that names prayers': ['Fajr Dhuhr Asr Maghrib and Isha', HEADER, ...CLEAN],
    'semicolons under a title with commas': [
      'Times, June, 2026',
      ...[HEADER, ...CLEAN].map(line => line.replaceAll(',', ';')),
    ],
    'tabs, a byte-order mark and CRLF': [`\ufeff${HEADER}`, ...CLEAN].map(
      line => `${line.replaceAll(',', '\t')}\r`,
    ),
    'rows reversed, repeated, and a second header': [HEADER, CLEAN[1], HEADER, ...CLEAN],
    '12-hour times with no am or pm': timed('1:52,4:35,1:14,6:52,9:44,10:54'),
    'am and pm': timed('1:52 AM,4:35am,1:14 p.m.,6:52PM,9:44:00 PM,10:54\u202fPM'),
    'dots, h and no separator': timed('1.52,4h35,1314,6.52,21 h 44,10.54'),
    Arabic: timed('١:٥٢ ص,٤:٣٥ ص,١:١٤ م,٦:٥٢ م,٩:٤٤ مساءً,١٠:٥٤ م', [
      'التاريخ,الفَجْر,الشروق,الظهر,العصر,المغرب,العشاء',
    ]),
    'other spellings': timed(TIMES, ['DATE,fajar,Shuruq,Zuhr,‘Asr,Magrib,Esha']),
    Turkish: timed(TIMES, ['Tarih,İmsak,Güneş,Öğle,İkindi,Akşam,Yatsı']),
    'a Ramadan sheet that gives Fajr as the end of sehri': timed(`2:15,${TIMES}`, [
      'Date,Fajr Jamaat,Sehri End,Sunrise,Zuhr Start,Asr Start,Iftar,Isha Start',
    ]),
    'an imsak column before Subuh': timed(`01:42,${TIMES}`, [
      'Tanggal,Imsak,Subuh,Terbit,Dzuhur,Ashar,Maghrib,Isya',
    ]),
    'jama’ah columns first': timed('4:00,1:52,4:35,1:30,1:14,7:15,6:52,9:44,11:10,10:54', [
      "Date,Fajr Jama'ah,Fajr,Sunrise,ZuhrIqamah,ZuhrBegins,asr_jamat,asr_start,Maghrib Jamaat,إقامة العشاء,Isha",
    ]),
    'Begins and Jama’ah under merged headings': timed('4:00,1:52,4:35,1:14,1:30,6:52,9:44,10:54', [
      'Date,Fajr,,Sunrise,Zuhr,,Asr,Maghrib,Isha',
      ',Jamaah,Begins,,Begins,Jamaah,Begins,,Begins',
    ]),
    'a block of jama’ah times': timed(`4:00,1:30,7:15,9:50,11:10,${TIMES}`, [
      ',Congregation,,,,,Beginning,,,,,',
      'Date,Fajr,Zuhr,Asr,Maghrib,Isha,Fajr,Sunrise,Zuhr,Asr,Maghrib,Isha',
    ]),
    'day numbers under a month': ['Prayer times for June 2026', ...dated(1, 2)],
    'weekday, Hijri, month and day columns': [
      'Timetable 2026',
      `Weekday,Hijri date,Month,${HEADER.replace('Date', 'Day')}`,
      `Mon,15/12/47,6,1,${TIMES}`,
      `Tue,16/12/47,6,2,${TIMES}`,
    ],
    'Isha with tarawih first': timed(`11:10,${TIMES}`, [HEADER.replace(',', ',Isha & Taraweeh,')]),
    'ditto marks': [HEADER, CLEAN[0], '2026-06-02,01:52,04:35,"""",〃,21:44,22:54'],
    'a date of printing under the title': ['June 2026', 'Printed 15/12/2025', ...dated(1, 2)],
    'a note that times may change': ['June 2026', 'Times may change', ...dated(1, 2)],
    'the month as a heading': [HEADER.replace('Date', 'June'), `1,${TIMES}`, `2,${TIMES}`],
  }),
)('reads %s', (_, lines) => expect(read(lines)).toEqual(CLEAN));

test.each([
  ['01/06/2026', '02/06/2026'],
  ['6/1/26', '6/2/26'],
  ['1.6.2026', '2.6.2026'],
  ['Mon 1st June 2026', 'Tuesday, June 2, 2026'],
  ['01-Jun-26', '02-Jun'],
  ['١ حزيران ٢٠٢٦', '٢ يونيو ٢٠٢٦'],
  ['2026-06-01T00:00:00', '20260602'],
  ['46174', '46175'],
])('reads the dates %s and %s', (...dates) => expect(read(dated(...dates))).toEqual(CLEAN));

test('of two Asr columns it takes the school’s', () => {
  const lines = timed('1:52,1:14,5:38,6:52,9:44,10:54', [
    'Date,Fajr,Zuhr,Asr Mithl 1,Asr Mithl 2,Maghrib,Isha',
  ]);
  expect(read(lines)[0]).toBe('2026-06-01,01:52,,13:14,18:52,21:44,22:54');
  expect(read(lines, { asrSchool: 'shafi' })[0]).toContain('13:14,17:38');
});

test.each(['00:12', '12:12', '12:12 AM', '24:12'])('an Isha at %s is after midnight', isha => {
  expect(read(timed(`2:21,3:54,11:59,6:00,10:44,${isha}`))[0]).toBe(
    '2026-06-01,02:21,03:54,11:59,18:00,22:44,24:12',
  );
});

test('short dates run on into the next month and year', () => {
  expect(daysOf(['Ramadan 1448, February / March 2027', ...dated(28, 1)])).toEqual([
    '2027-02-28',
    '2027-03-01',
  ]);
  expect(daysOf(['Dec 2026', ...dated(31), 'January', `1,${TIMES}`])).toEqual([
    '2026-12-31',
    '2027-01-01',
  ]);
  expect(daysOf(dated('31 Dec', '1 Jan'), { today: '2027-01-01' })).toEqual([
    '2026-12-31',
    '2027-01-01',
  ]);
  expect(daysOf(dated(1, 2), { fileName: 'july-2028.csv' })).toEqual(['2028-07-01', '2028-07-02']);
});

describe('a Ramadan sheet', () => {
  const sheet = (headings, ...rows) => [
    'Ramadan 1448, Feb/Mar 2027',
    HEADER.replace('Date', headings),
    ...rows.map(row => (row.startsWith('*') ? row : `${row},${TIMES}`)),
  ];

  test.each([
    ['Date,Date', '1,27', '2,28', '3,1'],
    ['Day,Gregorian', '1*,27/02', '2,28/02', '3,01/03'],
    ['Date,Date', '20 Ramadan,27-Feb', '21 Ramadan,28-Feb', '22 Ramadan,1-Mar'],
    ['Roza,FEB', '20,27', '21,28', '22,MAR'],
    ['Date', '27', '28', '* The last ten nights of 1448', '1'],
  ])('is read by its Gregorian dates: %s over %s', (...lines) => {
    expect(daysOf(sheet(...lines))).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
  });

  test('does not return to its first month after a note', () => {
    expect(daysOf(sheet('Date', '28', '1', '* Zakat for 1448', '2')).at(-1)).toBe('2027-03-02');
  });

  test.each([
    ['1:42', true],
    ['1:52', false],
  ])('whose suhoor ends at %s ends it before Fajr: %s', (suhoor, endsSuhoorEarlier) => {
    const text = sheet('Date,Sehri ends', `27,${suhoor}`).join('\n');
    expect(readMosqueCsv(text, CONTEXT)).toMatchObject({ endsSuhoorEarlier });
  });

  test('is refused if it only numbers the fasts', () => {
    expect(read(sheet('Day', '1', '2', '3'))).toEqual({ reason: 'noDates' });
  });

  test('for one Gregorian month begins on its first', () => {
    const lines = sheet('Date,Date', '1,22', '2,23').with(
      0,
      'March 2027\nRamadan began 8 February 2027',
    );
    expect(daysOf(lines)).toEqual(['2027-03-01', '2027-03-02']);
  });
});

test('a file with no year is given the coming one, and says so', () => {
  const text = dated('1 Jan', '2 Jan').join('\n');
  expect(readMosqueCsv(text, CONTEXT)).toMatchObject({
    isYearAssumed: true,
    days: [{ day: '2027-01-01' }, {}],
  });
  expect(daysOf(dated('28 Feb', '29 Feb'), { today: '2027-12-20' })).toEqual([
    '2028-02-28',
    '2028-02-29',
  ]);
});

test.each([
  [[], { reason: 'noHeader' }],
  [['PK\u0003\u0004\0'], { reason: 'notText' }],
  [[HEADER], { reason: 'noRows' }],
  [['Date,Fajr,Dhuhr,Asr Jamaah,Maghrib,Isha'], { reason: 'noColumn', name: 'asr' }],
  [[HEADER.slice(5), TIMES], { reason: 'noDates' }],
  [
    ['Title', '', ...dated('2026-02-28', '2026-02-29')],
    { reason: 'badDate', row: 5, value: '2026-02-29' },
  ],
  [dated('2026-06-01', ''), { reason: 'badDate', row: 3 }],
  [dated('01/06/2026'), { reason: 'ambiguousDate', row: 2 }],
  [dated(1, 2), { reason: 'noMonth', row: 2 }],
  [[HEADER, CLEAN[0], '2026-06-02,,,,,,'], { reason: 'noTime', row: 3, name: 'fajr' }],
  [[...dated('1 Jun 2026'), '2 Jun 2026,,,,,,'], { reason: 'noTime', row: 3, name: 'fajr' }],
  [[HEADER, CLEAN[0], CLEAN[0].replace('01:52', '01:53')], { reason: 'repeatedDate', row: 3 }],
  [[HEADER, CLEAN[0], `"${CLEAN[1]}`], { reason: 'openQuote', row: 3 }],
  [
    timed('1:52,4:35,1:74,6:52,9:44,10:54'),
    { reason: 'badTime', row: 2, name: 'dhuhr', value: '1:74' },
  ],
  [timed('1.5,4:35,1:14,6:52,9:44,10:54'), { reason: 'badTime', name: 'fajr' }],
  [timed('1:52 PM,4:35,1:14,6:52,9:44,10:54'), { reason: 'outOfOrder', name: 'fajr' }],
  [timed('6:34,8:26,12:14,2:10,3:56,2:03'), { reason: 'outOfOrder', name: 'isha' }],
  [timed('1:52,4:35,1:14,6:52,9:44,1:54'), { reason: 'outOfOrder', row: 2, name: 'isha' }],
])('refuses %j with %j', (lines, fault) => expect(read(lines)).toMatchObject(fault));

test('a damaged cell gives both days or a named fault, and never drops its row', () => {
  fc.assert(
    fc.property(
      fc.nat(6),
      fc.string({ unit: fc.constantFrom(...'0123:/- ,"apmJun') }),
      (column, text) => {
        const result = read([HEADER, CLEAN[0].split(',').with(column, text).join(), CLEAN[1]]);
        return Array.isArray(result) ? result.length === 2 : result.row > 1;
      },
    ),
    { numRuns: 500 },
  );
});
