import type { Files } from '../files';

const KEEP_ADDRESS_MS = 60_000;

export function downloadFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}

export const browserFiles: Files = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? { name: file.name, bytes: file.size, text: () => file.text() } : null);
      };
      document.body.append(input);
      input.click();
    }),
  async save({ name, type, text }) {
    downloadFile(new File([text], name, { type }));
    return true;
  },
};
