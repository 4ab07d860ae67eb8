import { clampNumber, sumBy } from '@tarelka/core/platform/common/numbers';
import type { Image } from 'paddleocr';
import { openPixels, readPixels, type TextPage } from '../../platform/ocr/paddleOcr';
import { computeSkewAngle, deskewBoxes, type TextLine } from '../../platform/ocr/textLine';
import { findTerms, type Term } from './labelTerms';

/** With fewer lines that name a nutrient, the label may be anywhere in the photo. */
const MIN_TERM_LINE_COUNT = 4;
/** Around those lines, in line heights. Headings are above them, and figures to their right. */
const MARGINS = { top: 5, bottom: 3, left: 4, right: 20 };
const MAIN_TERMS: readonly Term[] = ['energy', 'protein', 'fat', 'carbs'];
/** Widens the margins when one of `MAIN_TERMS` was not found. */
const SEARCH_MARGIN_FACTOR = 3;
/** A list of ingredients also names sugar or salt, but among many other words. */
const MIN_TERM_SHARE = 0.2;

function listLineTerms({ text }: TextLine): Term[] {
  const matches = findTerms(text);
  const termLength = sumBy(matches, ({ start, end }) => end - start);
  return termLength >= MIN_TERM_SHARE * text.length ? matches.map(({ term }) => term) : [];
}

/** Returns the part of `page` that holds the nutrition figures, rotated until its text is level. */
export async function extractLabelRegion({ image, lines }: TextPage): Promise<Image> {
  const termsByLine = lines.map(listLineTerms);
  const termLines = lines.filter((_, index) => termsByLine[index]?.length);
  const isLocated = termLines.length >= MIN_TERM_LINE_COUNT;
  const skewAngle = computeSkewAngle(isLocated ? termLines : lines);
  const rotatedImage = await readPixels(
    openPixels(image).rotate((-180 * skewAngle) / Math.PI, { background: 'gray' }),
  );
  if (!isLocated) return rotatedImage;
  // Coordinates are relative to the center, which the rotation keeps.
  const boxes = deskewBoxes(
    termLines.map((line) => ({
      ...line,
      x: line.x - image.width / 2,
      y: line.y - image.height / 2,
    })),
    skewAngle,
  );
  const isComplete = MAIN_TERMS.every((term) => termsByLine.flat().includes(term));
  const marginUnit =
    ((isComplete ? 1 : SEARCH_MARGIN_FACTOR) * sumBy(boxes, ({ height }) => height)) / boxes.length;
  const xs = boxes.flatMap(({ x, width }) => [x - width / 2, x + width / 2]);
  const ys = boxes.map(({ y }) => y);
  const convertToPixel = (offset: number, margin: number, size: number): number =>
    Math.round(clampNumber(size / 2 + offset + margin * marginUnit, 0, size));
  const left = convertToPixel(Math.min(...xs), -MARGINS.left, rotatedImage.width);
  const top = convertToPixel(Math.min(...ys), -MARGINS.top, rotatedImage.height);
  return readPixels(
    openPixels(rotatedImage).extract({
      left,
      top,
      width: convertToPixel(Math.max(...xs), MARGINS.right, rotatedImage.width) - left,
      height: convertToPixel(Math.max(...ys), MARGINS.bottom, rotatedImage.height) - top,
    }),
  );
}
