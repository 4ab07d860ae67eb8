import { sumBy } from '@tarelka/core/platform/common/numbers';
import sharp from 'sharp';
import {
  normalizeCrop,
  openLevels,
  WHITE_LEVEL,
  type GrayImage,
} from '../../../platform/ocr/grayImage';
import { readPixels, recognizeLine, type CroppedLine } from '../../../platform/ocr/paddleOcr';

const LINE_HEIGHT_PIXELS = 96;
/** A darker threshold separates strokes that blur has joined; a lighter one keeps a thin slash whole. */
const INK_THRESHOLDS = [150, 125, 175, 100, 75];
const MIN_GLYPH_PIXEL_COUNT = 25;
const GLYPH_SPACING_PIXELS = 5;
const WORD_SPACING_PIXELS = 22;
const OUTLINE_PIXELS = 1;

/** A connected region of ink. `offsets` index the levels of its image; the bounds are inclusive. */
interface Glyph {
  offsets: number[];
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The numerator, the slash and the denominator. */
type Fraction = [Glyph, Glyph, Glyph];

function listGlyphs({ levels, width }: GrayImage, threshold: number): Glyph[] {
  const unvisitedInk = levels.map((level, offset) =>
    Number(level < threshold && offset % width > 0),
  );
  const glyphs: Glyph[] = [];
  for (let start = unvisitedInk.indexOf(1); start !== -1; start = unvisitedInk.indexOf(1, start)) {
    const glyph = {
      offsets: [start],
      left: width,
      right: 0,
      top: Math.floor(start / width),
      bottom: 0,
    };
    unvisitedInk[start] = 0;
    for (const offset of glyph.offsets) {
      glyph.left = Math.min(glyph.left, offset % width);
      glyph.right = Math.max(glyph.right, offset % width);
      glyph.bottom = Math.max(glyph.bottom, Math.floor(offset / width));
      for (const neighbor of [offset - 1, offset + 1, offset - width, offset + width]) {
        if (!unvisitedInk[neighbor]) continue;
        unvisitedInk[neighbor] = 0;
        glyph.offsets.push(neighbor);
      }
    }
    if (glyph.offsets.length >= MIN_GLYPH_PIXEL_COUNT) glyphs.push(glyph);
  }
  return glyphs;
}

/** A slash keeps close to the rising diagonal of its bounds. */
function isSlash({ offsets, left, right, top, bottom }: Glyph, imageWidth: number): boolean {
  const [width, height] = [right - left, bottom - top];
  const totalDeviation = sumBy(offsets, (offset) =>
    Math.abs(
      ((offset % imageWidth) - left) / width + (Math.floor(offset / imageWidth) - top) / height - 1,
    ),
  );
  return (
    height > LINE_HEIGHT_PIXELS / 4 && width > height / 4 && totalDeviation / offsets.length < 0.14
  );
}

/** The middle row of a ring has ink at both edges, even when blur fills its center. */
function isRing({ offsets, left, right, top, bottom }: Glyph, imageWidth: number): boolean {
  const middleRow = (top + bottom) >> 1;
  const positions = offsets
    .filter((offset) => Math.floor(offset / imageWidth) === middleRow)
    .map((offset) => ((offset % imageWidth) - left) / (right - left));
  return (
    Math.min(...positions) < 0.15 &&
    Math.max(...positions) > 0.85 &&
    right - left > (bottom - top) / 2
  );
}

function listFractions(image: GrayImage, threshold: number): Fraction[] {
  const glyphs = listGlyphs(image, threshold);
  return glyphs
    .filter((glyph) => isSlash(glyph, image.width))
    .flatMap((slash): Fraction[] => {
      const height = slash.bottom - slash.top;
      const [numerator, denominator] = [-1, 1].map((direction) =>
        glyphs.find(({ left, right, top, bottom }) => {
          const offsetX = (direction * (left + right - slash.left - slash.right)) / 2 / height;
          const offsetY = (direction * (top + bottom - slash.top - slash.bottom)) / 2 / height;
          const scale = (bottom - top) / height;
          return scale > 0.35 && scale < 0.78 && offsetX > 0.1 && offsetX < 0.62 && offsetY > 0.12;
        }),
      );
      // A percent sign has the same layout.
      return numerator && denominator && !isRing(numerator, image.width)
        ? [[numerator, slash, denominator]]
        : [];
    });
}

/** Returns a PNG of `glyph` alone, as tall as `slash` and on its baseline. */
async function drawGlyph(image: GrayImage, glyph: Glyph, slash: Glyph): Promise<Buffer> {
  const levels = new Uint8Array(image.levels.length).fill(WHITE_LEVEL);
  for (const offset of glyph.offsets) {
    for (const step of [0, -1, 1, -image.width, image.width])
      levels[offset + step] = image.levels[offset + step] ?? WHITE_LEVEL;
  }
  const { left, top } = glyph;
  return openLevels({ ...image, levels })
    .extract({
      left: left - OUTLINE_PIXELS,
      top,
      width: glyph.right - left + 1 + OUTLINE_PIXELS,
      height: glyph.bottom - top + 1,
    })
    .resize({
      height: slash.bottom - slash.top,
      ...(glyph === slash && { width: Math.ceil((slash.bottom - slash.top) / 2), fit: 'fill' }),
    })
    .extend({ top: slash.top, right: GLYPH_SPACING_PIXELS, background: 'white' })
    .png()
    .toBuffer();
}

async function drawLine(
  image: GrayImage,
  fractions: readonly Fraction[],
): Promise<CroppedLine['crop']> {
  const layers: { input: Buffer; left: number; top: number }[] = [];
  let [sourceX, targetX] = [0, 0];

  async function appendLayer(input: Buffer): Promise<void> {
    layers.push({ input, left: targetX, top: 0 });
    targetX += (await sharp(input).metadata()).width;
  }

  async function copyUpTo(endX: number): Promise<void> {
    const region = { left: sourceX, top: 0, width: endX - sourceX, height: image.height };
    if (region.width > 0)
      await appendLayer(await openLevels(image).extract(region).png().toBuffer());
  }

  for (const fraction of fractions) {
    await copyUpTo(Math.min(...fraction.map(({ left }) => left)) - 2 * OUTLINE_PIXELS);
    targetX += WORD_SPACING_PIXELS;
    for (const glyph of fraction) await appendLayer(await drawGlyph(image, glyph, fraction[1]));
    sourceX = Math.max(...fraction.map(({ right }) => right)) + 3 * OUTLINE_PIXELS;
  }
  await copyUpTo(image.width);
  const canvas = sharp({
    create: { width: targetX, height: image.height, channels: 3, background: 'white' },
  });
  return readPixels(canvas.composite(layers).removeAlpha());
}

/** Neither OCR alphabet has "½", so each such glyph is redrawn as "1/2" and the line is read again. */
export async function expandFractions(line: CroppedLine): Promise<CroppedLine> {
  const image = await normalizeCrop(line, LINE_HEIGHT_PIXELS);
  const fractions = INK_THRESHOLDS.flatMap((threshold) => listFractions(image, threshold))
    .filter(
      ([, slash], index, all) =>
        all.findIndex(([, other]) => other.left < slash.right && slash.left < other.right) ===
        index,
    )
    .sort(([first], [second]) => first.left - second.left);
  return fractions.length === 0
    ? line
    : recognizeLine({ ...line, crop: await drawLine(image, fractions) });
}
