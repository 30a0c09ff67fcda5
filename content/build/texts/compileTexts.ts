import { SURAHS } from '../../../src/features/quran';
import type {
  AzkarSet,
  Dhikr,
  DivineNames,
  DuaCollection,
  GuidedProgram,
  Quotation,
  Remembrance,
  WirdTemplate,
} from '../../../src/features/texts';
import { expectDistinct, idsOf, refuse } from '../expectations';
import { textsIn, type Authored, type AuthoredText, type TextUse } from './authored';
import { quranQuotation } from './quranQuotation';

type CompiledTexts = {
  sets: AzkarSet[];
  collection: DuaCollection;
  programs: GuidedProgram[];
  templates: WirdTemplate[];
  names: DivineNames;
};

export function resolver(texts: AuthoredText[], notes: Authored['notes'], quran: string[]) {
  const textOf = (id: string) =>
    texts.find(text => text.id === id) ?? refuse(`No text has the id ${id}`);
  const note = (given: AuthoredText['virtue']) =>
    typeof given === 'string' ? (notes[given] ?? refuse(`No note has the key ${given}`)) : given;

  function quotation(text: AuthoredText): Quotation {
    if ('arabic' in text) return { arabic: text.arabic, source: text.source };
    if ('source' in text) return quranQuotation(quran, text.source);
    const recorded = textOf(text.like);
    if (!('arabic' in recorded)) refuse(`${text.id} can only be like a hadith's recorded wording`);
    const arabic = text.substitutions.reduce(
      (wording, [from, to]) =>
        wording.includes(from)
          ? wording.replaceAll(from, to)
          : refuse(`${text.like} lacks ${from}`),
      recorded.arabic,
    );
    return { arabic, source: recorded.source };
  }

  function remembrance(text: AuthoredText): Remembrance {
    const { id, title, transliteration, english, evidence } = text;
    const notesOnIt = { timing: note(text.timing), virtue: note(text.virtue), evidence };
    return { id, title, ...quotation(text), transliteration, english, ...notesOnIt };
  }

  const dhikr = ({ text, count, ...here }: TextUse): Dhikr => ({
    ...remembrance({ ...textOf(text), ...here }),
    count,
  });
  return { textOf, note, remembrance, dhikr };
}

function checkReferences({ sets, collection, programs, templates }: CompiledTexts): void {
  const known = {
    adhkar: idsOf(sets),
    surah: SURAHS.map(surah => String(surah.number)),
    tasbih: idsOf(programs),
    dua: idsOf(collection.duas),
  };
  for (const list of [sets, collection.topics, programs, templates])
    expectDistinct('An id', idsOf(list));
  for (const set of sets) expectDistinct(`A text of ${set.id}`, idsOf(set.items));
  for (const { id, items } of templates) {
    expectDistinct(
      `An item of ${id}`,
      items.map(({ type, refId }) => `${type} ${refId}`),
    );
    const stray = items.find(({ type, refId }) => !known[type].includes(refId));
    if (stray) refuse(`The template ${id} names an unknown ${stray.type}: ${stray.refId}`);
  }
}

/** What the app reads, with every id, note and Quran citation resolved. Throws if one is not. */
export function compileTexts(authored: Authored, quran: string[]): CompiledTexts {
  const { topics, names } = authored;
  const texts = textsIn(authored);
  const { note, remembrance, dhikr } = resolver(texts, authored.notes, quran);
  expectDistinct('An id', idsOf(texts));
  expectDistinct(
    'A wording',
    texts.map(text => remembrance(text).arabic),
  );

  const compiled: CompiledTexts = {
    sets: authored.sets.map(set => ({ ...set, items: set.items.map(dhikr) })),
    collection: {
      topics: topics.map(({ id, title }) => ({ id, title })),
      duas: topics.flatMap(topic =>
        topic.texts.map(text => ({ ...remembrance(text), topic: topic.id })),
      ),
    },
    programs: authored.programs.map(program => ({
      ...program,
      virtue: note(program.virtue),
      steps: program.steps.map(dhikr),
    })),
    templates: authored.templates,
    names: { ...names, names: names.names.map((name, at) => ({ number: at + 1, ...name })) },
  };
  checkReferences(compiled);
  return compiled;
}
