/** An eight-pointed star, as two squares would draw it. */
export function starPath(x: number, y: number, radius: number): string {
  const corners = Array.from({ length: 16 }, (_, at) => {
    const reach = at % 2 ? radius * 0.7654 : radius;
    const angle = (at * Math.PI) / 8;
    return `${(x + reach * Math.sin(angle)).toFixed(2)} ${(y - reach * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${corners.join('L')}Z`;
}

/** The mark of Munis in a square of 100: a star that hangs like a lamp in a prayer niche. */
export const MARK = {
  niche: 'M22 88V50C22 31 37 22 50 10C63 22 78 31 78 50V88ZM50 12V42',
  nicheStroke: 5.5,
  lamp: starPath(50, 57, 17),
};
