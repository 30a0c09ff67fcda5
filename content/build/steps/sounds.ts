import { SOUND_FILES } from '../../../src/services/content/sounds';
import { downloaded } from '../../fetch/pins';
import { adhanOpening, toneWav } from '../sounds/alertSounds';
import type { ContentStep } from '../step';

/** The sounds of notifications, as native resources, and those that the app itself plays. */
export const step: ContentStep = {
  inputs: ['.cache/downloads/adhan'],
  build(out) {
    const tone = toneWav();
    const [excerpt] = downloaded('adhan/notification') ?? [];
    out.file('native/res/raw/tone.wav', tone);
    out.file('native/res/raw/adhan.wav', excerpt ? adhanOpening(excerpt) : tone);
    out.file(`assets/${SOUND_FILES.tone}`, tone);

    let recordings = excerpt ? 1 : 0;
    for (const name of ['full', 'fajr'] as const) {
      const [recording] = downloaded(`adhan/${name}`) ?? [];
      if (!recording) continue;
      out.file(`assets/${SOUND_FILES[name]}`, recording);
      recordings++;
    }
    return `the tone, and ${recordings} of 3 adhan recordings`;
  },
};
