import { isBareAmount } from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { deskewBoxes, groupIntoRows, type TextLine } from '../../../platform/ocr/textLine';

/** In line heights. */
const MIN_GUTTER_WIDTH = 1.5;
const MIN_GUTTER_LINE_COUNT = 3;
/** In multiples of the usual distance between rows. */
const MIN_PARAGRAPH_DISTANCE = 1.4;
/** The detector pads each side of a line by this share of its height. */
const BOX_PADDING = 0.2;

interface Box {
  x0: number;
  x1: number;
  y0: number;
  y1: number;
}

interface Word {
  text: string;
  bbox: Box;
}

export interface RecognizedLine {
  words: readonly Word[];
  bbox: Box;
}

function joinWords(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(' ');
}

/** Lists the wide gaps of `line`, except those that separate an amount or a number from its text. */
function listGaps({ words, bbox }: RecognizedLine): Pick<Box, 'x0' | 'x1'>[] {
  return words.flatMap((word, index) => {
    const gap = { x0: words[index - 1]?.bbox.x1 ?? Infinity, x1: word.bbox.x0 };
    if (gap.x1 - gap.x0 < MIN_GUTTER_WIDTH * (bbox.y1 - bbox.y0)) return [];
    return [words.slice(0, index), words.slice(index)].map(joinWords).some(isBareAmount) ? [] : gap;
  });
}

/** Returns the horizontal position that lies in a wide gap of the most lines. */
function findGutter(lines: readonly RecognizedLine[]): number | null {
  const gaps = lines.flatMap(listGaps);
  const [best] = gaps
    .map(({ x1: position }) => ({
      position,
      lineCount: gaps.filter(({ x0, x1 }) => x0 < position && position <= x1).length,
    }))
    .sort((first, second) => second.lineCount - first.lineCount);
  return best && best.lineCount >= MIN_GUTTER_LINE_COUNT ? best.position : null;
}

function convertToWord({ text, x, y, width, height }: TextLine): Word {
  const [halfWidth, halfHeight] = [width / 2 - BOX_PADDING * height, (0.5 - BOX_PADDING) * height];
  return {
    text,
    bbox: { x0: x - halfWidth, x1: x + halfWidth, y0: y - halfHeight, y1: y + halfHeight },
  };
}

/** Joins the detected lines into rows, and starts a paragraph after each wide vertical gap. */
export function groupIntoParagraphs(lines: readonly TextLine[]): RecognizedLine[][] {
  const rows = groupIntoRows(deskewBoxes(lines.filter(({ text }) => text)));
  const distances = rows.map(
    (row, index) => (row[0]?.y ?? 0) - (rows[index - 1]?.[0]?.y ?? -Infinity),
  );
  const medianDistance =
    [...distances].sort((first, second) => first - second)[rows.length >> 1] ?? 0;
  const paragraphs: RecognizedLine[][] = [];
  rows.forEach((row, index) => {
    if ((distances[index] ?? 0) >= MIN_PARAGRAPH_DISTANCE * medianDistance) paragraphs.push([]);
    const words = row.map(convertToWord);
    if (words[0]) paragraphs.at(-1)?.push({ words, bbox: words[0].bbox });
  });
  return paragraphs;
}

/** Aligned columns share their rows; this puts the left column first. */
export function formatInReadingOrder(paragraphs: readonly (readonly RecognizedLine[])[]): string {
  const gutter = findGutter(paragraphs.flat());
  if (gutter === null) {
    return paragraphs
      .map((lines) => lines.map(({ words }) => joinWords(words)).join('\n'))
      .join('\n\n');
  }
  const texts: string[] = [];
  const rightColumn: string[] = [];
  for (const { words, bbox: lineBox } of paragraphs.flat()) {
    const boundary = gutter - (lineBox.y1 - lineBox.y0) / 2;
    const margin = (gutter - boundary) / 2;
    if (words.some(({ bbox }) => bbox.x0 < boundary + margin && bbox.x1 > boundary - margin)) {
      texts.push(...rightColumn.splice(0), joinWords(words));
    } else {
      texts.push(joinWords(words.filter(({ bbox }) => bbox.x0 < boundary)));
      rightColumn.push(joinWords(words.filter(({ bbox }) => bbox.x0 >= boundary)));
    }
  }
  return [...texts, ...rightColumn].filter(Boolean).join('\n');
}
