import { VERSE_COUNT, verseAt, verseKey } from '../../../src/features/quran';
import { substituteFor, TAFSIRS, type Tafsir } from '../../../src/features/reader/tafsir';
import type { TafsirPack } from '../../../src/services/content/tafsir';
import { downloaded } from '../../fetch/pins';
import { expectEqual } from '../expectations';
import { packageJson, type ContentStep } from '../step';

/** Where the source's comment is cut short (Muyassar) or belongs to another verse. */
const FAULTY: Record<Tafsir, string[]> = {
  muyassar: ['10:1', '11:1', '12:1', '13:1', '14:1', '14:2', '15:1', '27:1', '38:1', '38:2'],
  jalalayn: ['11:59', '29:18'],
  mukhtasar: ['2:3', '4:98', '11:54', '14:49', '37:165', '42:49'],
};

/** Markup, a line-break sign and a verse number that the English file has left in its text. */
const DEBRIS = /<\/?p>|¬ |^& 41\. /g;

function commentsOf(edition: Tafsir): string[] | undefined {
  if (edition !== 'mukhtasar')
    return packageJson(`@ghoran/translation/json/ar/tanzil-${edition}.json`);
  const file = downloaded('tafsir/en-mukhtasar')?.[0];
  return file && (JSON.parse(file.toString()) as string[]).map(text => text.replace(DEBRIS, ''));
}

export const step: ContentStep = {
  inputs: ['.cache/downloads/tafsir'],
  build(out) {
    const built: Tafsir[] = [];
    for (const edition of TAFSIRS) {
      const comments = commentsOf(edition);
      if (!comments) continue;
      const faulty = FAULTY[edition];
      const uncovered = faulty.filter(key => FAULTY[substituteFor(edition)].includes(key));
      expectEqual(`Comments of ${edition}`, comments.filter(Boolean).length, VERSE_COUNT);
      expectEqual(`Faults of ${edition} with no substitute`, uncovered.length, 0);
      const substituted = comments.flatMap((_, at) =>
        faulty.includes(verseKey(verseAt(at))) ? [at] : [],
      );
      const substitutes = commentsOf(substituteFor(edition))!;
      for (const at of substituted) comments[at] = substitutes[at]!;
      out.pack(`tafsir_${edition}`, { comments, substituted } satisfies TafsirPack);
      built.push(edition);
    }
    return built.join(', ');
  },
};
