/** What a long press on the app's icon offers. Each opens the path of the same name. */
export const SHORTCUTS = ['tasbih', 'duas', 'audio'] as const;

export type ShortcutName = (typeof SHORTCUTS)[number];
