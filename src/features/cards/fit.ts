/** Words that are set together. `widths`, `space`, `leading` and `above` are in ems. */
export type Paragraph = {
  widths: number[];
  space: number;
  leading: number;
  above: number;
  /** Its size at a scale of 1. */
  normal: number;
  /** How readily it shrinks: at 1 with the main text, and below that more slowly. */
  give: number;
};

/** The words from `from` up to, but not with, `to`. */
type Run = { from: number; to: number; width: number };

export type FittedRow = Run & { top: number; height: number; size: number };

const MOST_SCALE = 1.25;
const HALVINGS = 7;

/** Moves from a value that suits towards one that does not, as far as it can. */
function furthest(good: number, bad: number, suits: (value: number) => boolean): number {
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (good + bad) / 2;
    if (suits(middle)) good = middle;
    else bad = middle;
  }
  return good;
}

function broken({ widths, space }: Paragraph, measure: number): Run[] {
  const runs: Run[] = [];
  widths.forEach((width, at) => {
    const run = runs.at(-1);
    if (run && run.width + space + width <= measure) {
      run.to = at + 1;
      run.width += space + width;
    } else runs.push({ from: at, to: at + 1, width });
  });
  return runs;
}

/** As many lines as `broken` gives, but of even length, so that no word is left alone. */
function balanced(paragraph: Paragraph, measure: number): Run[] {
  const count = broken(paragraph, measure).length;
  const narrowest = furthest(measure, 0, tried => broken(paragraph, tried).length <= count);
  return broken(paragraph, narrowest);
}

function stacked(paragraphs: Paragraph[], width: number, scale: number, breakUp: typeof broken) {
  let bottom = 0;
  const rows = paragraphs.map((paragraph, at) => {
    const size = paragraph.normal * scale ** paragraph.give;
    const height = size * paragraph.leading;
    if (at > 0) bottom += size * paragraph.above;
    return breakUp(paragraph, width / size).map((run): FittedRow => {
      bottom += height;
      return { ...run, width: run.width * size, top: bottom - height, height, size };
    });
  });
  return { rows, height: bottom, scale };
}

/** Each paragraph's rows, one under another, at the largest scale at which all of them fit. */
export function fit(paragraphs: Paragraph[], width: number, height: number) {
  function fits(scale: number): boolean {
    const tried = stacked(paragraphs, width, scale, broken);
    return tried.height <= height && tried.rows.flat().every(row => row.width <= width);
  }
  let safe = MOST_SCALE;
  while (!fits(safe)) safe /= 2;
  const scale = furthest(safe, Math.min(2 * safe, MOST_SCALE), fits);
  return stacked(paragraphs, width, scale, balanced);
}
