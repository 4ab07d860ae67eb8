import { Image } from 'paddleocr';
import { expect, test } from 'vitest';
import { straightenLine } from './curvedLines';

test('the middle of a bent outline becomes the middle row of its crop', () => {
  const [width, height] = [200, 60];
  const xs = [...Array(width).keys()];
  const computeMiddleY = (x: number) => 20 + (x - 100) ** 2 / 400;
  const levels = new Uint8Array(width * height).map((_, index) =>
    Math.abs(Math.floor(index / width) - computeMiddleY(index % width)) < 3 ? 0 : 255,
  );
  const outline = [
    ...xs.map((x) => ({ x, y: computeMiddleY(x) - 8 })),
    ...xs.map((x) => ({ x, y: computeMiddleY(x) + 8 })).reverse(),
  ];
  const { crop } = [straightenLine(new Image(width, height, 1, levels), outline)].flat()[0]!;
  const readRow = (y: number) => [
    ...crop.data.slice(y * crop.width + 16, (y + 1) * crop.width - 16),
  ];
  expect(crop.height).toBe(16);
  expect(Math.max(...readRow(8))).toBe(0);
  expect(Math.min(...readRow(2), ...readRow(14))).toBeGreaterThan(250);
});
