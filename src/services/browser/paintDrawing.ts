import {
  CARD_WIDTH,
  PICTURE_WIDTH,
  type Drawing,
  type Figure,
  type Glow,
  type TextLine,
} from '../../features/cards/drawing';

type Context = OffscreenCanvasRenderingContext2D;

function gradient(context: Context, { color, x, y, radius, solid }: Glow): CanvasGradient {
  const fading = context.createRadialGradient(x, y, 0, x, y, radius);
  fading.addColorStop(solid, color);
  fading.addColorStop(1, `${color}00`);
  return fading;
}

function paintFigure(context: Context, { d, paint, line, opacity = 1, transform }: Figure): void {
  const { a, b, c, d: upright, e, f } = new DOMMatrix(transform?.replaceAll(' ', ','));
  context.save();
  context.transform(a, b, c, upright, e, f);
  context.globalAlpha = opacity;
  context.fillStyle = context.strokeStyle =
    typeof paint === 'string' ? paint : gradient(context, paint);
  if (line) {
    context.lineWidth = line;
    context.stroke(new Path2D(d));
  } else context.fill(new Path2D(d));
  context.restore();
}

const fontOf = ({ size, font }: TextLine) => `${size}px "${font}"`;

function paintLine(context: Context, line: TextLine): void {
  context.font = fontOf(line);
  context.fillStyle = line.color;
  context.direction = line.language === 'ar' ? 'rtl' : 'ltr';
  const { fontBoundingBoxAscent, fontBoundingBoxDescent } = context.measureText(line.text);
  const baseline = line.middle + (fontBoundingBoxAscent - fontBoundingBoxDescent) / 2;
  context.fillText(line.text, CARD_WIDTH / 2, baseline);
}

/** The card as a PNG. The browser shapes each whole line, as it does on a page. */
export async function paintDrawing({ height, figures, lines }: Drawing): Promise<Blob> {
  await Promise.all(lines.map(line => document.fonts.load(fontOf(line))));
  const scale = PICTURE_WIDTH / CARD_WIDTH;
  const canvas = new OffscreenCanvas(PICTURE_WIDTH, Math.round(height * scale));
  const context = canvas.getContext('2d')!;
  context.scale(scale, scale);
  context.lineJoin = 'round';
  context.textAlign = 'center';
  context.textRendering = 'geometricPrecision';
  for (const figure of figures) paintFigure(context, figure);
  for (const line of lines) paintLine(context, line);
  return canvas.convertToBlob();
}
