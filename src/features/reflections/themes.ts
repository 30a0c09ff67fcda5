/** Themes that differ only by case or spacing have the same key. */
export const themeKey = (theme: string): string =>
  theme
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}ـ]/gu, '');

/** The themes in a typed line, which commas, semicolons or hash signs part. */
const themesIn = (typed: string): string[] =>
  typed
    .split(/[,،;؛#\n]/)
    .map(theme => theme.replace(/\s+/g, ' ').trim())
    .filter(themeKey);

/** Adds those of `typed` that are new, each spelt as it is in `known` if it is there. */
export function withThemes(themes: string[], typed: string, known: string[]): string[] {
  const spellings = new Map(known.map(theme => [themeKey(theme), theme]));
  const all = new Map(themes.map(theme => [themeKey(theme), theme]));
  for (const theme of themesIn(typed)) {
    const key = themeKey(theme);
    if (!all.has(key)) all.set(key, spellings.get(key) ?? theme);
  }
  return [...all.values()];
}

export type ThemeGroup = {
  /** Empty for the reflections that have no theme. */
  key: string;
  /** Every way that it has been written, the first being the one to show. */
  spellings: string[];
  count: number;
};

/** The largest group comes first, and the one without a theme last. */
export function themeGroups(counts: { themes: string[]; count: number }[]): ThemeGroup[] {
  const groups = new Map<string, ThemeGroup>();
  for (const { themes, count } of counts) {
    const keys = themes.map(themeKey);
    for (const key of new Set(keys.length > 0 ? keys : [''])) {
      const group = groups.get(key) ?? { key, spellings: [], count: 0 };
      const spellings = [...group.spellings, ...themes.filter((_, at) => keys[at] === key)];
      groups.set(key, { key, spellings: [...new Set(spellings)], count: group.count + count });
    }
  }
  return [...groups.values()].sort((a, b) => Number(!a.key) - Number(!b.key) || b.count - a.count);
}

const MOST_SUGGESTIONS = 8;

/** Those of `known` that are not chosen yet and hold what is being typed. */
export function suggestedThemes(known: string[], chosen: string[], typed: string): string[] {
  const sought = themeKey(typed);
  return withThemes(chosen, known.join(), [])
    .filter(theme => !chosen.includes(theme) && themeKey(theme).includes(sought))
    .slice(0, MOST_SUGGESTIONS);
}
