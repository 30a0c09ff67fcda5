export const isShown = (element: Element) =>
  element.checkVisibility() && !element.closest('[aria-hidden="true"]');

export const allIn = (parent: ParentNode, selector: string) => [
  ...parent.querySelectorAll<HTMLElement>(selector),
];

/** The topmost sheet or dialog. */
export const openDialog = () => allIn(document, '[role="dialog"]').findLast(isShown);

/** Covered screens stay in the page, each with a heading of its own. */
export const screenHeading = () => allIn(document, 'h1').find(isShown);

/** Hears an event before any control does, since those stop the ones that they use. */
export const hearFirst = <Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => unknown,
) => window.addEventListener(name, listener, true);
