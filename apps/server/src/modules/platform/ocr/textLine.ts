import { sumBy } from '@tarelka/core/platform/common/numbers';

/** A rotated rectangle in pixels. `x` and `y` are its center; `angle` is clockwise, in radians. */
export interface TextBox {
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
}

/** A run of text with no wide gap: a line of a paragraph, or a cell of a table. */
export interface TextLine extends TextBox {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

/** Weights each line by its width, so that a line read as empty still counts. */
export function computeMeanConfidence(lines: readonly TextLine[]): number {
  const totalWidth = sumBy(lines, ({ width }) => width);
  return totalWidth && sumBy(lines, ({ width, confidence }) => width * confidence) / totalWidth;
}

/** Returns the median angle of `boxes`, weighted by how elongated each one is. */
export function computeSkewAngle(boxes: readonly TextBox[]): number {
  const getWeight = ({ width, height }: TextBox): number => Math.max(0, width / height - 1.5);
  let remainingWeight = sumBy(boxes, getWeight) / 2;
  return (
    [...boxes]
      .sort((first, second) => first.angle - second.angle)
      .find((box) => (remainingWeight -= getWeight(box)) <= 0)?.angle ?? 0
  );
}

/** Rotates the coordinates of `boxes` so that most of the text is horizontal. */
export function deskewBoxes<Box extends TextBox>(
  boxes: readonly Box[],
  skewAngle = computeSkewAngle(boxes),
): Box[] {
  const [cosine, sine] = [Math.cos(skewAngle), Math.sin(skewAngle)];
  return boxes.map((box) => ({
    ...box,
    x: box.x * cosine + box.y * sine,
    y: box.y * cosine - box.x * sine,
    angle: box.angle - skewAngle,
  }));
}

/** Returns the width that both boxes cover; a negative result is the gap between them. */
export function computeHorizontalOverlap(first: TextBox, second: TextBox): number {
  return (
    Math.min(first.x + first.width / 2, second.x + second.width / 2) -
    Math.max(first.x - first.width / 2, second.x - second.width / 2)
  );
}

/** Groups deskewed `boxes` into rows from top to bottom, each ordered from left to right. */
export function groupIntoRows<Box extends TextBox>(boxes: readonly Box[]): Box[][] {
  const rows: Box[][] = [];
  for (const box of [...boxes].sort((first, second) => first.y - second.y)) {
    const row = rows.at(-1) ?? [];
    const isInRow =
      row.some((other) => box.y - other.y < (box.height + other.height) / 4) &&
      row.every(
        (other) => computeHorizontalOverlap(box, other) < Math.min(box.width, other.width) * 0.7,
      );
    if (isInRow) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) => row.sort((first, second) => first.x - second.x));
}
