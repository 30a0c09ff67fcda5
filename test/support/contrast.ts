function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5].map(at => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

/** The WCAG contrast ratio of two `#rrggbb` colours. */
export const contrast = (one: string, other: string) =>
  Math.max(luminance(one) / luminance(other), luminance(other) / luminance(one));
