import { parse } from 'opentype.js';
import { builtContent } from '../../../content/build/generated';
import { HAFS_FONT_FILE } from '../../../content/build/quranSources';
import { packageFile } from '../../../content/build/step';
import { isMedallion, linePaths, setPage, unpacked } from '../../../src/features/mushaf';
import { loadScript } from '../../../src/services/content/script';

const content = builtContent();
let script;

beforeAll(async () => {
  script = await loadScript(content);
});

const outlinesOf = shape =>
  unpacked(script.shapes[shape])
    .slice(2)
    .map(piece => script.outline(script.pieces[piece][0]));
const contoursOf = (shape, layer) =>
  outlinesOf(shape).flatMap(paths => paths[layer].match(/m/g) ?? []).length;

/** Follows relative path data as a renderer does, and gives each curve's control and end points. */
function curvesOf(path) {
  const curves = [];
  let pen = [0, 0];
  let start, control;
  for (const [, command, numbers] of path.matchAll(/([a-z])([^a-z]*)/g)) {
    const given = (numbers.match(/-?\d+/g) ?? []).map((number, at) => Number(number) + pen[at % 2]);
    if (command === 'q') control = given.slice(0, 2);
    else if (command === 't') control = pen.map((part, at) => 2 * part - control[at]);
    else control = undefined;
    pen = command === 'z' ? start : given.slice(-2);
    if (command === 'm') start = pen;
    if (control) curves.push(String([...control, ...pen]));
  }
  return curves;
}

test('the font ships untouched, and every glyph is drawn with its own curves', async () => {
  const file = await content.bytes('hafs.ttf');
  expect(packageFile(HAFS_FONT_FILE).equals(file)).toBe(true);
  const { glyphs } = parse(file.buffer);
  for (const glyph of new Set(script.pieces.map(([id]) => id))) {
    const curves = glyphs.get(glyph).path.commands.filter(step => step.type === 'Q');
    expect(Object.values(script.outline(glyph)).flatMap(curvesOf).sort()).toEqual(
      curves
        .map(({ x1, y1, x, y }) => String([2 * x1, -2 * y1, 2 * x, -2 * y].map(Math.round)))
        .sort(),
    );
  }
});

test('every vowel mark of every word is in the red layer, also inside ligatures', () => {
  const VOWEL = /[\u064b-\u0653\u0656\u0657\u065e\u0670\u06e0-\u06e2\u06ed]/g;
  const short = script.spellings.filter(
    (word, shape) => contoursOf(shape, 'vowels') < (word.match(VOWEL) ?? []).length,
  );
  expect(short).toEqual([]);
});

test('a lengthened word has the vowel marks of its plain form', () => {
  const plain = new Map();
  const changed = script.spellings.filter((word, shape) => {
    if (!plain.has(word)) plain.set(word, shape);
    return (
      shape !== plain.get(word) &&
      contoursOf(shape, 'vowels') !== contoursOf(plain.get(word), 'vowels')
    );
  });
  expect(plain.size).toBeLessThan(script.spellings.length);
  expect(changed).toEqual([]);
});

test('a pause sign is not red, and only medallions and signs are gilded', () => {
  const paused = script.spellings.findIndex(
    word => word.endsWith('\u06d6') && script.spellings.includes(word.slice(0, -1)),
  );
  const bare = script.spellings.indexOf(script.spellings[paused].slice(0, -1));
  expect(contoursOf(paused, 'vowels')).toBe(contoursOf(bare, 'vowels'));
  expect(script.spellings.filter((_, shape) => contoursOf(shape, 'signs') > 0)).toEqual(
    script.spellings.filter(word => isMedallion(word) || /[۞۩]/.test(word)),
  );
});

test('hiding a line’s words leaves its medallions in place', () => {
  const line = setPage(script, 582, 390, 720)[2];
  const whole = linePaths(script, line);
  const hidden = linePaths(script, line, token => token.word > 0);
  expect(hidden).toMatchObject({ vowels: '', signs: whole.signs });
  expect(hidden.letters.match(/M/g)).toHaveLength(
    line.tokens.filter(token => token.word === 0).length,
  );
});
