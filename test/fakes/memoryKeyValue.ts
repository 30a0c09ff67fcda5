import type { KeyValueStore } from '../../src/services/settingsStorage';

export function memoryKeyValue(
  initial: Record<string, string> = {},
): KeyValueStore & { items: Map<string, string> } {
  const items = new Map<string, string>(Object.entries(initial));
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    multiGet: async keys => keys.map(key => [key, items.get(key) ?? null]),
    multiSet: async pairs => pairs.forEach(([key, value]) => items.set(key, value)),
  };
}
