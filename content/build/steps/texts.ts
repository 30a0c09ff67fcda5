import { AZKAR_SET_IDS, citesQuran, type AzkarSetId } from '../../../src/features/texts';
import { expectAtLeast, expectEqual } from '../expectations';
import { hafsText } from '../quranSources';
import type { ContentStep } from '../step';
import { readAuthored, TEXTS_FOLDER, textsIn } from '../texts/authored';
import { compileTexts } from '../texts/compileTexts';

const LEAST_AZKAR: Record<AzkarSetId, number> = {
  morning: 14,
  evening: 12,
  'after-prayer': 10,
  sleep: 12,
  waking: 4,
  travel: 8,
};

export const step: ContentStep = {
  inputs: [TEXTS_FOLDER],
  build(out) {
    const authored = readAuthored();
    const { sets, collection, programs, templates, names } = compileTexts(authored, hafsText());
    const { duas } = collection;
    const hadith = textsIn(authored).filter(text => 'arabic' in text);

    expectEqual('Azkar sets', sets.map(set => set.id).join(), AZKAR_SET_IDS.join());
    for (const { id, items } of sets) expectAtLeast(`Azkar of ${id}`, items, LEAST_AZKAR[id]);
    expectAtLeast('Du’as', duas, 120);
    expectAtLeast(
      'Quranic du’as',
      duas.filter(dua => citesQuran(dua.source)),
      35,
    );
    expectAtLeast('Hadith quotations', hadith, 150);
    expectAtLeast('Guided programs', programs, 6);
    expectAtLeast('Wird templates', templates, 4);
    expectEqual('Names', names.names.length, 99);

    out.pack('azkar', sets);
    out.pack('duas', collection);
    out.pack('names', names);
    out.pack('tasbih_programs', programs);
    out.pack('wird_templates', templates);
    return `${sets.length} azkar sets, ${duas.length} du’as, ${hadith.length} hadith quotations`;
  },
};
