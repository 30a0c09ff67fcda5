export const about = {
  title: 'About and privacy',
  promise: 'One who keeps you company. No ads, no accounts, no tracking.',
  version: 'Version {{version}}',
  leaving: 'What can leave this device',
  ways: {
    audio: {
      title: 'When you play or download audio',
      text: 'The site that hosts it sees your network address and which file or station you asked for.',
    },
    times: {
      title: 'If you name a prayer-times service',
      text: 'It receives your coordinates rounded to about a kilometre, your time zone and your calculation settings. With no address entered, nothing is sent.',
    },
    location: {
      title: 'When you use your location',
      text: 'Your phone or browser finds it with its own location service. Munis names the city from its own list.',
    },
    sharing: {
      title: 'When you share, copy or back up',
      text: 'The card, text or file goes only where you send it.',
    },
  },
  nothingElse:
    'Nothing else leaves. Your records, reflections and personal du’as are never sent, and are kept out of the system’s cloud backups.',
  credits: 'Sources and terms',
  modelWritten:
    'The English of the du’as, azkar and hadith, the transliterations, the notes, the meanings of the Names and the lessons were written by a language model. Their quotations are checked by script, but no scholar has reviewed them.',
  unconfirmed: 'Terms unconfirmed',
};
