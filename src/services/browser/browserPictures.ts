import type { Picture, Pictures } from '../pictures';
import { downloadFile } from './browserFiles';
import { paintDrawing } from './paintDrawing';

const png = (name: string, ...data: Blob[]) => new File(data, `${name}.png`, { type: 'image/png' });

const fileOf = async ({ name, drawing }: Picture) => png(name, await paintDrawing(drawing));

async function share(picture: Picture): Promise<void> {
  await navigator.share({ files: [await fileOf(picture)] }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

export const browserPictures = (): Pictures => ({
  savesTo: 'downloads',
  async save(picture) {
    downloadFile(await fileOf(picture));
    return true;
  },
  share: navigator.canShare?.({ files: [png('card')] }) ? share : undefined,
});
