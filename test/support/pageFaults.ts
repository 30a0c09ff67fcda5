/** Runs in the page, after axe has been added to it. Gives a line for each fault that it finds. */
export async function pageFaults(): Promise<string[]> {
  await document.fonts.ready;
  const app = document.querySelector('[data-testid="app"]');
  const { violations } = await axe.run(app, {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    resultTypes: ['violations'],
    selectors: false,
    preload: false,
  });
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html.slice(-80)}`);

  const scrollsSideways = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  for (const element of app.querySelectorAll('[dir], [role], input, textarea')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
    const { left, right, width } = element.getBoundingClientRect();
    const text = element.textContent.slice(0, 60) || element.ariaLabel;
    const isText = element.childElementCount === 0 && element.dir && width > 1;
    const isOutside = (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
    if (isOutside) faults.push(`overflows sideways: ${text}`);
    const { fontFamily, webkitLineClamp, textOverflow } = getComputedStyle(element);
    const mayBeCut = isText && (webkitLineClamp !== 'none' || textOverflow === 'ellipsis');
    if (mayBeCut && /HAFS|Amiri/.test(fontFamily)) faults.push(`scripture may be cut: ${text}`);
    if (isText && /^[a-z]+(\.[a-zA-Z]+){2,}$|\{\{|undefined|NaN/.test(text))
      faults.push(`no string: ${text}`);
  }
  for (const state of app.querySelectorAll(
    '[data-testid=fault], [data-testid=bad-link], [data-testid=load-failed]',
  )) {
    faults.push(state.textContent);
  }
  return faults;
}
