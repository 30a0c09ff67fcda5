/** What a text or an icon is for. Its colour follows from the surface that it lies on. */
export const INKS = ['text', 'muted', 'heading', 'accent', 'error'] as const;

export type Ink = (typeof INKS)[number];

/** `gold` is the quiet highlight of the current item; `bright` is a hero's one action. */
export type Tone =
  'page' | 'card' | 'panel' | 'deep' | 'emerald' | 'veil' | 'gold' | 'bright' | 'danger';

/** A background, its inks, and the tone of the discs and fields that are set into it. */
export type Surface = Record<Ink, string> & { background: string; inset: Tone };

export type Palette = {
  surfaces: Record<Tone, Surface>;
  outline: string;
  faintLine: string;
  ornament: string;
  scrim: string;
  shadows: Record<'row' | 'hero' | 'dock', string>;
};

const oneInk = (ink: string) => ({ text: ink, muted: ink, heading: ink, accent: ink, error: ink });

const BRIGHT: Surface = { ...oneInk('#3d3000'), background: '#fed65b', inset: 'emerald' };

const ON_CREAM = {
  text: '#1b1d0e',
  muted: '#404944',
  heading: '#003527',
  accent: '#735c00',
  error: '#ba1a1a',
};
const ON_EMERALD = {
  text: '#ffffff',
  muted: '#c3e8d9',
  heading: '#ffffff',
  accent: '#fed65b',
  error: '#ffdad6',
};
const ON_NIGHT = {
  text: '#f0f6f3',
  muted: '#aec9bd',
  heading: '#92e2c8',
  accent: '#e9c84a',
  error: '#ffb4ab',
};

const LIGHT: Palette = {
  surfaces: {
    page: { ...ON_CREAM, background: '#fbfbe2', inset: 'panel' },
    card: { ...ON_CREAM, background: '#ffffff', inset: 'panel' },
    panel: { ...ON_CREAM, background: '#f1f1d8', inset: 'card' },
    deep: { ...ON_CREAM, background: '#e4e4cc', inset: 'page' },
    emerald: { ...ON_EMERALD, background: '#064e3b', inset: 'veil' },
    veil: { ...ON_EMERALD, background: '#21614f', inset: 'emerald' },
    gold: { ...ON_CREAM, accent: '#5c4900', background: '#fdeba6', inset: 'page' },
    bright: BRIGHT,
    danger: { ...oneInk('#93000a'), background: '#ffe4de', inset: 'card' },
  },
  outline: '#707974',
  faintLine: '#dcdfc8',
  ornament: '#d4af37',
  scrim: 'rgba(0, 53, 39, 0.4)',
  shadows: {
    row: '0 4px 16px rgba(0, 53, 39, 0.06)',
    hero: '0 12px 28px rgba(0, 53, 39, 0.22)',
    dock: '0 -6px 28px rgba(0, 53, 39, 0.09)',
  },
};

const DARK: Palette = {
  surfaces: {
    page: { ...ON_NIGHT, background: '#050907', inset: 'card' },
    card: { ...ON_NIGHT, background: '#14231f', inset: 'deep' },
    panel: { ...ON_NIGHT, background: '#0f1b17', inset: 'deep' },
    deep: { ...ON_NIGHT, background: '#243a34', inset: 'panel' },
    emerald: { ...ON_EMERALD, background: '#1d4f41', inset: 'veil' },
    veil: { ...ON_EMERALD, background: '#123a2f', inset: 'emerald' },
    gold: {
      ...ON_NIGHT,
      text: '#fff8e1',
      heading: '#fff8e1',
      muted: '#e3d8b5',
      background: '#453a1c',
      inset: 'page',
    },
    bright: { ...BRIGHT, background: '#e9c84a' },
    danger: { ...oneInk('#ffdad6'), background: '#4a1512', inset: 'page' },
  },
  outline: '#809586',
  faintLine: '#2b423a',
  ornament: '#f0cf5e',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadows: {
    row: '0 4px 16px rgba(0, 0, 0, 0.35)',
    hero: '0 12px 28px rgba(0, 0, 0, 0.45)',
    dock: '0 0 0 1px rgba(146, 226, 200, 0.14)',
  },
};

export const PALETTES = { light: LIGHT, dark: DARK };

export type Scheme = keyof typeof PALETTES;
