import { clampNumber, sumBy } from '@tarelka/core/platform/common/numbers';
import { Image } from 'paddleocr';
import {
  detectOutlines,
  recognizeLines,
  type CroppedBox,
  type CroppedLine,
  type Point,
} from './paddleOcr';

/** An outline narrows at its rounded ends, so its height is this quantile of its thickness. */
const HEIGHT_QUANTILE = 0.7;

interface CrossSection {
  middleY: number;
  thickness: number;
}

function computeCrossSection(outline: readonly Point[], x: number): CrossSection {
  const ys = outline.flatMap((start, index) => {
    const end = outline.at(index - 1) ?? start;
    return start.x <= x === end.x <= x
      ? []
      : start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
  });
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  return { middleY: (top + bottom) / 2, thickness: bottom - top };
}

/** Copies `height` pixels of each column from `left` on, centered on its entry in `middleYs`. */
function copyColumns(
  image: Image,
  left: number,
  middleYs: readonly number[],
  height: number,
): Image {
  const { channels } = image;
  const data = new Uint8Array(middleYs.length * height * channels);
  const getLevel = (x: number, y: number, channel: number): number =>
    image.data[(clampNumber(y, 0, image.height - 1) * image.width + x) * channels + channel] ?? 0;
  middleYs.forEach((middleY, x) => {
    const top = Math.floor(middleY - height / 2);
    const weight = middleY - height / 2 - top;
    for (let y = 0; y < height; y++) {
      for (let channel = 0; channel < channels; channel++)
        data[(y * middleYs.length + x) * channels + channel] =
          (1 - weight) * getLevel(left + x, top + y, channel) +
          weight * getLevel(left + x, top + y + 1, channel);
    }
  });
  return new Image(middleYs.length, height, channels, data);
}

/** Shifts each column of pixels inside `outline` vertically, so that its middle becomes straight. */
export function straightenLine(image: Image, outline: readonly Point[]): CroppedBox | [] {
  const xs = outline.map(({ x }) => x);
  const left = Math.ceil(Math.min(...xs));
  const width = Math.floor(Math.max(...xs)) - left;
  const sections = Array.from({ length: width }, (_, x) => computeCrossSection(outline, left + x));
  const thicknesses = Float64Array.from(sections, ({ thickness }) => thickness).sort();
  const height = Math.round(thicknesses[Math.floor(HEIGHT_QUANTILE * width)] ?? 0);
  if (height === 0) return [];
  const middleYs = sections.map((_, x) => {
    const neighbors = sections.slice(Math.max(0, x - height), x + height);
    return sumBy(neighbors, ({ middleY }) => middleY) / neighbors.length;
  });
  const rise = (middleYs.at(-1) ?? 0) - (middleYs[0] ?? 0);
  return {
    x: left + width / 2,
    y: sumBy(middleYs, (y) => y) / width,
    width,
    height,
    angle: Math.atan2(rise, Math.max(height, width - height)),
    crop: copyColumns(image, left, middleYs, height),
  };
}

/**
 * Reads an upright `image` whose lines may be bent, as on a can. Stretching it by `widthFactor`
 * keeps the detector from taking a column of narrow digits for vertical text.
 */
export async function readCurvedLines(image: Image, widthFactor: number): Promise<CroppedLine[]> {
  const outlines = await detectOutlines(image, 'poly', widthFactor);
  return recognizeLines(
    outlines.flatMap((outline) => straightenLine(image, outline)),
    widthFactor,
  );
}
