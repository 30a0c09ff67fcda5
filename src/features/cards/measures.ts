/** For each font, the widths of whole Arabic words and of single letters, in `PER_EM`ths. */
export type Measures = { fonts: string[]; widths: Record<string, number[]> };

export const PER_EM = 1000;

/** In ems. A word that was not measured whole counts as its letters, unjoined and unkerned. */
export function wordWidth({ fonts, widths }: Measures, font: string, word: string): number {
  const column = fonts.indexOf(font);
  const whole =
    widths[word]?.[column] ??
    [...word].reduce((sum, letter) => sum + (widths[letter]?.[column] ?? PER_EM), 0);
  return whole / PER_EM;
}

export const spacedWords = (text: string): string[] => text.split(/[ \n]+/).filter(Boolean);
