import { about } from './about';
import { alerts } from './alerts';
import { audio } from './audio';
import { backup } from './backup';
import { calendar } from './calendar';
import { cards } from './cards';
import { common } from './common';
import { dates } from './dates';
import { dhikr } from './dhikr';
import { hifz } from './hifz';
import { khatma } from './khatma';
import { learn } from './learn';
import { onboarding } from './onboarding';
import { place } from './place';
import { prayer } from './prayer';
import { qibla } from './qibla';
import { reader } from './reader';
import { reflections } from './reflections';
import { search } from './search';
import { settings } from './settings';
import { shell } from './shell';
import { sources } from './sources';
import { today } from './today';
import { tracker } from './tracker';
import { worship } from './worship';

export const ARABIC = {
  about,
  alerts,
  audio,
  backup,
  calendar,
  cards,
  common,
  dates,
  dhikr,
  hifz,
  khatma,
  learn,
  onboarding,
  place,
  prayer,
  qibla,
  reader,
  reflections,
  search,
  settings,
  shell,
  sources,
  today,
  tracker,
  worship,
};
