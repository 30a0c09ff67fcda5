import { PALETTES, type Palette, type Scheme, type Surface } from './palettes';

/** A theme with another ground. On a paper, `error` is the red of the vowel marks. */
function paper(
  scheme: Scheme,
  inks: Partial<Surface>,
  grounds: Record<'page' | 'panel' | 'card', string>,
): Palette & { scheme: Scheme } {
  const { surfaces } = PALETTES[scheme];
  const tinted = (tone: keyof typeof grounds) => ({
    ...surfaces[tone],
    ...inks,
    background: grounds[tone],
  });
  return {
    ...PALETTES[scheme],
    scheme,
    surfaces: { ...surfaces, page: tinted('page'), panel: tinted('panel'), card: tinted('card') },
  };
}

export const PAPERS = {
  cream: paper(
    'light',
    { text: '#0b1f18' },
    { page: '#fbfbe2', panel: '#f1f1d8', card: '#ffffff' },
  ),
  sepia: paper(
    'light',
    { text: '#2b1810', muted: '#54433a', error: '#a8200f' },
    { page: '#f2e6cb', panel: '#e8d9b7', card: '#faf3e1' },
  ),
  night: paper(
    'dark',
    { text: '#e8edd9', error: '#ff8f80' },
    { page: '#121612', panel: '#1a211b', card: '#222c25' },
  ),
};
