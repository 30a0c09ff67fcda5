/** What a browser's keys and title need to know of an element, where no ARIA attribute says it. */
type PageMark = 'tabTitle' | 'undo' | 'waitsForPress' | 'weeks';

/** Props that put a mark on a view. Phones ignore them. */
export const pageMark = (mark: PageMark): object => ({ dataSet: { mark } });

export const withMark = (mark: PageMark) => `[data-mark="${mark}"]`;
