import type { Drawing } from './drawings';

/** `share` is how much of the picture's width the drawing takes. */
type Frame = { size: number; share: number; background?: string };

function canvasOf({ side }: Drawing, { share }: Frame) {
  const whole = Math.round(side / share);
  return { whole, margin: (whole - side) / 2, ground: `M0 0H${whole}V${whole}H0Z` };
}

export function asSvg(drawing: Drawing, frame: Frame): string {
  const { whole, margin, ground } = canvasOf(drawing, frame);
  const paths = drawing.paths.map(({ d, color, stroke }) =>
    stroke
      ? `<path d="${d}" fill="none" stroke="${color}" stroke-width="${stroke}" stroke-linejoin="round" stroke-linecap="round"/>`
      : `<path d="${d}" fill="${color}"/>`,
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${frame.size}" height="${frame.size}" viewBox="0 0 ${whole} ${whole}">`,
    frame.background ? `<path d="${ground}" fill="${frame.background}"/>` : '',
    `<g transform="translate(${margin} ${margin})">${paths.join('')}</g></svg>\n`,
  ].join('');
}

export function asAndroidVector(drawing: Drawing, frame: Frame): string {
  const { whole, margin, ground } = canvasOf(drawing, frame);
  const element = ({ d, color, stroke }: Drawing['paths'][number]) =>
    stroke
      ? `<path android:pathData="${d}" android:strokeColor="${color}" android:strokeWidth="${stroke}" android:strokeLineJoin="round" android:strokeLineCap="round" />`
      : `<path android:pathData="${d}" android:fillColor="${color}" />`;
  return [
    `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${frame.size}dp" android:height="${frame.size}dp" android:viewportWidth="${whole}" android:viewportHeight="${whole}">`,
    ...(frame.background ? [`  ${element({ d: ground, color: frame.background })}`] : []),
    `  <group android:translateX="${margin}" android:translateY="${margin}">`,
    ...drawing.paths.map(path => `    ${element(path)}`),
    '  </group>\n</vector>\n',
  ].join('\n');
}
