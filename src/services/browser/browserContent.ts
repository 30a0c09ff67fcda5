import { ASSET_MODULES } from '../../generated/assetModules';
import { FONT_MODULES } from '../../generated/fontModules';
import type { ContentSource } from '../content/contentSource';

/** In a browser, the module of a file that is not a picture is its address. */
const url = async (file: string) => String(ASSET_MODULES[file]!());

async function request(file: string): Promise<Response> {
  const reply = await fetch(await url(file));
  if (!reply.ok) throw new Error(`${file}: ${reply.status}`);
  return reply;
}

export const browserContent: ContentSource = {
  url,
  has: file => file in ASSET_MODULES,
  text: async file => (await request(file)).text(),
  bytes: async file => new Uint8Array(await (await request(file)).arrayBuffer()),
};

/** The browser loads each face when a text first needs it. */
export function declareFonts(): void {
  const style = document.createElement('style');
  style.textContent = Object.entries(FONT_MODULES)
    .map(([file, module]) => {
      const family = file.replace('.ttf', '');
      return `@font-face { font-family: "${family}"; src: url("${module()}"); font-display: block }`;
    })
    .join('\n');
  document.head.append(style);
  // Hinted to whole pixels, the narrow spaces of the body face all but close up.
  document.documentElement.style.textRendering = 'geometricPrecision';
}
