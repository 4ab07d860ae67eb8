import sharp, { type Sharp } from 'sharp';
import { openPixels, type CroppedLine } from './paddleOcr';

export const WHITE_LEVEL = 255;

export interface GrayImage {
  levels: Uint8Array;
  width: number;
  height: number;
}

export function openLevels({ levels, width, height }: GrayImage): Sharp {
  return sharp(levels, { raw: { width, height, channels: 1 } });
}

/** Returns the crop of a line as black text on white, scaled to `height` pixels. */
export async function normalizeCrop({ crop }: CroppedLine, height: number): Promise<GrayImage> {
  const { data, info } = await openPixels(crop)
    .resize({ height })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const sortedLevels = Uint8Array.from(data).sort();
  const [darkLevel = 0, backgroundLevel = 0, lightLevel = 0] = [0.02, 0.5, 0.98].map(
    (quantile) => sortedLevels[Math.floor(quantile * sortedLevels.length)],
  );
  const inkLevel =
    backgroundLevel - darkLevel >= lightLevel - backgroundLevel ? darkLevel : lightLevel;
  const levels = Uint8ClampedArray.from(
    data,
    (level) => (WHITE_LEVEL * (level - inkLevel)) / (backgroundLevel - inkLevel),
  );
  return { levels: new Uint8Array(levels.buffer), width: info.width, height };
}
