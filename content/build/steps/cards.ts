import { PER_EM, spacedWords, type Measures } from '../../../src/features/cards/measures';
import type { Greetings } from '../../../src/features/cards/subject';
import { citesQuran } from '../../../src/features/texts';
import { LANGUAGES, type Bilingual } from '../../../src/features/values';
import { LETTERINGS } from '../../../src/theme/cards/lettering';
import { range } from '../../../src/utils/numbers';
import greetings from '../../cards/greetings.json';
import { hafsText } from '../quranSources';
import type { ContentStep } from '../step';
import { readAuthored } from '../texts/authored';
import { compileTexts } from '../texts/compileTexts';
import { fontFiles } from './fonts';

/** Printable Latin-1, Arabic, and dashes and quotation marks. */
const LETTERS = [range(0x20, 0x7e), range(0xa0, 0xff), range(0x60c, 0x671), range(0x2013, 0x2026)]
  .flat()
  .map(code => String.fromCharCode(code));

const FACES = Object.values(LETTERINGS).flatMap(({ main, quiet }) => [main, quiet]);

function wordings(): Bilingual[] {
  const { sets, collection, programs, names } = compileTexts(readAuthored(), hafsText());
  const texts = [
    ...collection.duas,
    ...sets.flatMap(set => set.items),
    ...programs.flatMap(program => program.steps),
  ];
  return [
    ...texts.flatMap(({ title, arabic, english, source }) => [
      title,
      { ar: citesQuran(source) ? '' : arabic, en: english },
    ]),
    ...names.names.flatMap(name => [name.meaning, { ar: name.arabic, en: name.transliteration }]),
    ...Object.values(greetings).flatMap(({ title, wish }) => [title, wish]),
  ];
}

/** Measures what cards can say, so that their lines break alike under every text engine. */
export const step: ContentStep = {
  inputs: ['content/cards', 'content/texts'],
  async build(out) {
    const { Blob, Buffer, Face, Font, shape } = await import('harfbuzzjs');
    const said = wordings();
    const wordsIn = {
      ar: new Set(said.flatMap(({ ar }) => spacedWords(ar))),
      en: new Set(said.flatMap(({ en }) => [...en])),
    };
    const fonts = [...new Set(FACES.flatMap(face => Object.values(face)))];
    const widths: Measures['widths'] = {};
    const buffer = new Buffer();
    const files = fontFiles();

    for (const name of fonts) {
      const font = new Font(new Face(new Blob(files.get(name)!)));
      const languages = LANGUAGES.filter(language => FACES.some(face => face[language] === name));
      for (const word of new Set([...LETTERS, ...wordsIn.ar, ...wordsIn.en])) {
        buffer.reset();
        buffer.addText(word);
        buffer.guessSegmentProperties();
        shape(font, buffer);
        const isNeeded = languages.some(language => wordsIn[language].has(word));
        if (isNeeded && buffer.getGlyphInfos().some(glyph => glyph.codepoint === 0)) {
          throw new Error(`${name} lacks a glyph of ${word}`);
        }
        const advance = buffer.getGlyphPositions().reduce((sum, at) => sum + at.xAdvance, 0);
        (widths[word] ??= []).push(Math.ceil((advance * PER_EM) / font.face.upem));
      }
    }

    out.pack('card_measures', { fonts, widths } satisfies Measures);
    out.pack('greetings', greetings satisfies Greetings);
    return `${wordsIn.ar.size} words in ${fonts.length} fonts`;
  },
};
