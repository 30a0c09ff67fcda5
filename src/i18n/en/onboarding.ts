export const onboarding = {
  progress: 'Step {{step}} of {{steps}}',
  continue: 'Continue',
  welcome: {
    title: 'Peace be',
    accent: 'upon you',
    message: 'Munis keeps you company through the day, with prayer times, the Quran and dhikr.',
    promise: 'Works offline. No ads, no account.',
  },
  restore: {
    title: 'Welcome',
    accent: 'back',
    message: 'Bring your settings and records from another device.',
  },
  place: {
    title: 'Where do',
    accent: 'you pray?',
    message: 'Your place sets the prayer times and the direction of the qibla.',
    manual: 'Choose a city',
    skip: 'Not now',
    privacy: 'Your location stays on this device.',
  },
  search: { title: 'Find', accent: 'your city' },
  times: {
    title: 'Your',
    accent: 'prayer times',
    message: 'This is the usual method where you are. Change it if your mosque follows another.',
    withoutPlace: 'The times will show once you choose a place. You can change all of this later.',
    today: 'Today in {{name}}',
    finish: 'Get started',
  },
};
