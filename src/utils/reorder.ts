/** The list with the entry at `from` one place earlier or later. At either end it stays put. */
export function shifted<T>(items: readonly T[], from: number, by: -1 | 1): T[] {
  const moved = [...items];
  if (from in items && from + by in items) moved.splice(from + by, 0, ...moved.splice(from, 1));
  return moved;
}
