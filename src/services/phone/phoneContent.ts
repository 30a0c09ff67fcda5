import type { Asset } from 'expo-asset';
import type { File } from 'expo-file-system';
import type { ContentSource } from '../content/contentSource';

type Libraries = { Asset: Pick<typeof Asset, 'fromModule'>; File: typeof File };

export function phoneContent(
  libraries: Libraries,
  modules: Record<string, () => number | string>,
): ContentSource {
  // Android keeps assets inside the package. "Downloading" one copies it to a file, offline.
  async function url(file: string): Promise<string> {
    const asset = await libraries.Asset.fromModule(modules[file]!()).downloadAsync();
    return asset.localUri ?? asset.uri;
  }
  return {
    url,
    has: file => file in modules,
    text: async file => new libraries.File(await url(file)).text(),
    bytes: async file => new libraries.File(await url(file)).bytes(),
  };
}
