export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type Space = keyof typeof SPACE;

export const RADIUS = { small: 8, field: 20, row: 24, tile: 28, hero: 32, sheet: 38, pill: 999 };

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

/** Seven targets abreast. On the narrowest phones they reach into the gutters. */
export const WEEK_WIDE = { width: '100%', minWidth: 7 * TARGET, alignSelf: 'center' } as const;

/** From `wide` on, the dock is a side rail and lists have two columns. */
export const WIDTH = { wide: 768, reading: 720, content: 1120, sheet: 560, dialog: 360 };

/** Durations in milliseconds. */
export const MOTION = { overlay: 220 };
