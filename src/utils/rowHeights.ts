/** The heights of a list's rows: guessed at first, and corrected as each is measured. */
export function rowHeights(guesses: number[]) {
  const heights = [...guesses];
  return {
    of: (row: number) => heights[row]!,
    measure(row: number, height: number) {
      heights[row] = height;
    },
    topOf: (row: number) => heights.slice(0, row).reduce((sum, height) => sum + height, 0),
    /** The row at a distance from the top, or the nearer end's. */
    rowAt(y: number): number {
      let bottom = 0;
      const row = heights.findIndex(height => (bottom += height) > y);
      return row < 0 ? heights.length - 1 : row;
    },
  };
}
