import { hafsText } from '../quranSources';
import type { ContentStep } from '../step';
import { readAuthored, TEXTS_FOLDER } from '../texts/authored';
import { compileTexts } from '../texts/compileTexts';

export const step: ContentStep = {
  inputs: [TEXTS_FOLDER],
  build(out) {
    const { sets, collection, programs, templates, names } = compileTexts(
      readAuthored(),
      hafsText(),
    );
    out.pack('azkar', sets);
    out.pack('duas', collection);
    out.pack('names', names);
    out.pack('tasbih_programs', programs);
    out.pack('wird_templates', templates);
    return `${sets.length} azkar sets, ${collection.duas.length} du'as, ${names.names.length} Names`;
  },
};
