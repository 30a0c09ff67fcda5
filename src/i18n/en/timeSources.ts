export const mosque = {
  title: 'My mosque’s timetable',
  emptyTitle: 'Pray by your mosque’s times',
  emptyMessage:
    'Import its timetable, and Today, alerts and Ramadan will follow it on its dates. Other days stay calculated.',
  choose: 'Choose a CSV file',
  add: 'Add dates from a file',
  remove: 'Remove the timetable',
  removed: 'Timetable removed',
  formatTitle: 'What the file needs',
  format:
    'A row for each day, with columns for the date, Fajr, Dhuhr, Asr, Maghrib and Isha. Sunrise is optional, and jama’ah columns are ignored. Save a spreadsheet as CSV UTF-8, of 1 MB at most.',
  preview: 'Check the timetable',
  previewHint: 'Nothing has changed yet',
  accept: 'Use these times',
  imported: 'Timetable imported',
  earlier: 'Earlier days',
  later: 'Later days',
  calculated: 'Calculated',
  yearAssumed: 'The file names no year. Check that the dates shown are the ones that it is for.',
  earlierSuhoor:
    'This file ends suhoor before Fajr. Munis counts down to Fajr itself, so stop earlier if you keep your mosque’s margin.',
  unlikely:
    'Maghrib on {{day}} does not fit the sunset at your place. The file may be for another town or other dates, or leave out summer time.',
  expired: 'All of these dates have passed, so today’s times are calculated.',
  away: 'This timetable was imported for another place, so calculated times are shown here.',
  useHere: 'Use it here',
  refused: 'Not imported. Nothing has changed.',
  faults: {
    tooLarge: 'The file is over 1 MB. A year’s timetable saved as CSV is far smaller.',
    unreadable: 'The file could not be read. Save it as CSV UTF-8 and try again.',
    notText: 'This is not a UTF-8 text file. Save the spreadsheet as CSV UTF-8 and try again.',
    noHeader: 'No row names the prayers. Add a heading row: Date, Fajr, Dhuhr, Asr, Maghrib, Isha.',
    noColumn: 'No column gives the time at which {{prayer}} begins.',
    noDates: 'No column holds Gregorian dates. Add one headed Date.',
    noRows: 'There are no days under the heading row.',
    openQuote: 'Row {{row}}: a quotation mark is opened and not closed.',
    badDate: 'Row {{row}}: “{{value}}” is not a date from {{first}} to {{last}}.',
    noMonth: 'Row {{row}}: “{{value}}” has no month. Name it in a title row, such as June 2027.',
    ambiguousDate:
      'Row {{row}}: “{{value}}” could have the day or the month first. Write dates like 2027-01-31.',
    repeatedDate: 'Row {{row}}: “{{value}}” is listed twice, with different times.',
    noTime: 'Row {{row}}: {{prayer}} has no time.',
    badTime:
      'Row {{row}}: “{{value}}” under {{prayer}} is not a time. Write it like 5:30 or 17:30.',
    outOfOrder: 'Row {{row}}: {{prayer}} at “{{value}}” does not fit between the times around it.',
  },
};

export const online = {
  title: 'Online refinement',
  states: {
    off: 'Nothing is sent',
    asking: 'Asking the service…',
    answered: 'The service has answered',
    offline: 'Offline',
  },
  rule: 'Times are calculated on this device. A service of your choosing can refine them, by five minutes at most.',
  failed:
    'The service gave no usable answer within eight seconds, so your times are unchanged. Check the address and your connection.',
  how: {
    month: { title: 'A month ahead', hint: 'Today and the next thirty days are fetched and kept.' },
    close: {
      title: 'Only close times count',
      hint: 'If the service is far off, the device’s time stays.',
    },
    offline: { title: 'Never required', hint: 'Your times are always there without a connection.' },
  },
  keptUntil: 'Kept for offline use until {{day}}',
  askAgain: 'Ask again',
  address: 'Service address',
  addressHint:
    'An HTTPS service with a /v1/calendar API. It receives your coordinates to about a kilometre, your time zone and your calculation settings.',
  malformed:
    'This is not a service’s address. It starts with https:// and has no spaces or password.',
  insecure: 'Use https://, so that your place is not sent in the open.',
  save: 'Save and refine',
  turnOff: 'Turn off',
  turnedOff: 'Refinement is off',
  leaveTitle: 'Leave this address unsaved?',
  leaveMessage: 'What you typed will be lost.',
  leave: 'Discard the address',
  log: 'Rejected differences',
  logHint: 'These were too far from the device’s times, which were kept.',
  logEmpty: 'None: every time from the service was close to the device’s.',
  entry: '{{prayer}}, {{day}}',
  difference: 'Device {{device}}, service {{online}}',
};
