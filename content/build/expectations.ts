export function refuse(message: string): never {
  throw new Error(message);
}

export function expectDistinct(what: string, values: string[]): void {
  const repeated = values.find((value, at) => values.indexOf(value) !== at);
  if (repeated) refuse(`${what} appears twice: ${repeated}`);
}

export const idsOf = (items: { id: string }[]) => items.map(item => item.id);

export function expectAtLeast(what: string, { length }: unknown[], least: number): void {
  if (length < least) throw new Error(`${what}: expected at least ${least}, found ${length}`);
}

export function expectEqual<T>(what: string, found: T, expected: T): void {
  if (found !== expected) throw new Error(`${what}: expected ${expected}, found ${found}`);
}
