import { SILENCE_FILE } from '../../../src/services/content/audioCatalogues';
import { REPEAT_PAUSES, SPEEDS } from '../../../src/features/audio/settings';
import reciters from '../../audio/reciters.json';
import { plainWave } from '../plainWave';
import type { ContentStep } from '../step';

export const step: ContentStep = {
  build(out) {
    out.pack('reciters', reciters);
    const longestPause = Math.max(...REPEAT_PAUSES) * Math.max(...SPEEDS);
    out.file(`assets/${SILENCE_FILE}`, plainWave(longestPause + 1));
    return `${reciters.length} recitations`;
  },
};
