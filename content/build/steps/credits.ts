import type { Credit } from '../../../src/services/content/credits';
import credits from '../../credits.json';
import type { ContentStep } from '../step';

export const step: ContentStep = {
  build(out) {
    out.pack('credits', credits satisfies Credit[]);
    return `${credits.length} credits`;
  },
};
