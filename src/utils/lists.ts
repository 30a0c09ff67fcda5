export const inChunks = <T>(items: readonly T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );

export function groupedBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The list with the entry at `from` one place earlier or later. At either end it stays put. */
export function shifted<T>(items: readonly T[], from: number, by: -1 | 1): T[] {
  const moved = [...items];
  if (from in items && from + by in items) moved.splice(from + by, 0, ...moved.splice(from, 1));
  return moved;
}
