/** What a stand-in adds to the control panel. Choices outlast a reload of the tab. */
export type Panel = ReturnType<typeof createPanel>;

const STYLE = `
  #dev-panel { position: fixed; top: 0; left: 50%; translate: -50%; z-index: 9999; max-width: 94vw;
    font: 12px/1.5 sans-serif; color: #fff; background: #222; border-radius: 0 0 8px 8px }
  #dev-panel[open] { width: 340px; max-height: 80vh; overflow: auto; padding: 8px }
  #dev-panel summary { cursor: pointer; padding: 0 8px; line-height: 1.1 }
  #dev-panel label { display: flex; justify-content: space-between; gap: 8px; margin-top: 8px }
  #dev-panel button { margin: 8px 8px 0 0 }
  #dev-panel pre { white-space: pre-wrap }`;

const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  props: Partial<HTMLElementTagNameMap[Tag]> = {},
): HTMLElementTagNameMap[Tag] => Object.assign(document.createElement(tag), props);

export function createPanel() {
  const box = element('details', { id: 'dev-panel' });
  const summary = element('summary', { textContent: 'dev', tabIndex: -1 });
  const parts: (() => Node)[] = [];
  // A closed panel holds nothing, so that its words are never mistaken for the app's.
  const draw = () => box.replaceChildren(summary, ...(box.open ? parts.map(part => part()) : []));
  box.ontoggle = draw;
  draw();
  document.body.append(element('style', { textContent: STYLE }), box);

  function field(label: string, initial: string, make: () => HTMLElement & { value: string }) {
    const read = () => sessionStorage.getItem(`dev.${label}`) ?? initial;
    parts.push(() => {
      const input = Object.assign(make(), { value: read() });
      input.oninput = () => sessionStorage.setItem(`dev.${label}`, input.value);
      const row = element('label', { textContent: label });
      row.append(input);
      return row;
    });
    return read;
  }

  return {
    /** Gives a function that reads the present choice. The first option is the default. */
    choice: <T extends string>(label: string, options: readonly [T, ...T[]]) =>
      field(label, options[0], () => {
        const select = element('select');
        select.append(...options.map(option => new Option(option)));
        return select;
      }) as () => T,
    text: (label: string, initial: string) => field(label, initial, () => element('input')),
    button: (label: string, onclick: () => void) =>
      void parts.push(() => element('button', { textContent: label, onclick })),
    /** Gives a function to call when the lines have changed. */
    log(label: string, lines: () => string[]) {
      const output = element('pre');
      const refresh = () => Object.assign(output, { textContent: [label, ...lines()].join('\n') });
      parts.push(refresh);
      return () => void (box.open && refresh());
    },
    /** Lets browser tests reach a stand-in as `munisDev[name]`. */
    expose(name: string, handle: unknown) {
      const shared = globalThis as { munisDev?: object };
      shared.munisDev = { ...shared.munisDev, [name]: handle };
    },
  };
}
