import { loadedOnce } from '../../utils/async';

/** The files that the content build ships as assets, by file name. */
export interface ContentSource {
  /** False for an optional download that this build was made without. */
  has(file: string): boolean;
  text(file: string): Promise<string>;
  bytes(file: string): Promise<Uint8Array>;
  /** An address that the audio player can open. */
  url(file: string): Promise<string>;
}

export const hasPack = (content: ContentSource, name: string) => content.has(`${name}.pack`);

/** Packs are checked when they are built, so they are not checked again here. */
export const readPack = async <Pack>(content: ContentSource, name: string) =>
  JSON.parse(await content.text(`${name}.pack`)) as Pack;

/** A reader that opens its pack on first use and keeps it. */
export const packReader = <Pack>(name: string) =>
  loadedOnce((content: ContentSource) => readPack<Pack>(content, name));
