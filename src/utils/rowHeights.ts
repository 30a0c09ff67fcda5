import { clamp } from './numbers';

/** The heights of a list's rows: guessed at first, and corrected as each is measured. */
export function rowHeights(guesses: number[]) {
  const heights = [...guesses];
  const measured = new Set<number>();
  const topOf = (row: number) => heights.slice(0, row).reduce((sum, height) => sum + height, 0);
  return {
    of: (row: number) => heights[row]!,
    measure(row: number, height: number) {
      heights[row] = height;
      measured.add(row);
    },
    topOf,
    /** How far what stands at `y` moves if its row, once measured, flows anew to another height. */
    slideAt(y: number, row: number, height: number): number {
      const into = measured.has(row) ? clamp(y - topOf(row), 0, heights[row]!) : 0;
      return Math.round((into * height) / heights[row]!) - Math.round(into);
    },
    /** The row at a distance from the top, or the nearer end's. */
    rowAt(y: number): number {
      let bottom = 0;
      const row = heights.findIndex(height => (bottom += height) > y);
      return row < 0 ? heights.length - 1 : row;
    },
  };
}
