import { createRequire } from 'node:module';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
);
const MARGIN_PIXELS = 70;
const TEXT_WIDTH_PIXELS = 1000;

/** Pango markup at a position in pixels. */
export interface TextBlock {
  text: string;
  left: number;
  top: number;
}

export interface PhotoStyle {
  /** Inter, or a family installed on the system. */
  fontFamily: string;
  textColor: string;
  backgroundColor: string;
  rotationDegrees: number;
  shear: number;
  /** 0 for a sharp picture, otherwise at least 0.3. */
  blurSigma: number;
}

const DEFAULT_STYLE: PhotoStyle = {
  fontFamily: 'Inter',
  textColor: 'black',
  backgroundColor: 'ivory',
  rotationDegrees: 0,
  shear: 0,
  blurSigma: 0,
};

/** Returns a JPEG of `blocks`. */
export async function renderPhoto(
  blocks: readonly TextBlock[],
  style: Partial<PhotoStyle> = {},
): Promise<Buffer> {
  const {
    fontFamily,
    textColor,
    backgroundColor: background,
    rotationDegrees,
    shear,
    blurSigma,
  } = { ...DEFAULT_STYLE, ...style };
  const layers = await Promise.all(
    blocks.map(async ({ text, left, top }) => {
      const { data, info } = await sharp({
        text: {
          text: `<span color="${textColor}">${text}</span>`,
          font: `${fontFamily} 11`,
          fontfile: FONT_PATH,
          width: TEXT_WIDTH_PIXELS,
          dpi: 200,
          spacing: 8,
          rgba: true,
        },
      })
        .png()
        .toBuffer({ resolveWithObject: true });
      return { input: data, left: left + MARGIN_PIXELS, top: top + MARGIN_PIXELS, info };
    }),
  );
  const width = Math.max(...layers.map(({ left, info }) => left + info.width)) + MARGIN_PIXELS;
  const height = Math.max(...layers.map(({ top, info }) => top + info.height)) + MARGIN_PIXELS;
  const page = await sharp({ create: { width, height, channels: 3, background } })
    .composite(layers)
    .png()
    .toBuffer();
  return sharp(page)
    .rotate(rotationDegrees, { background })
    .affine([1, shear, 0, 1], { background })
    .blur(blurSigma || false)
    .jpeg({ quality: 70 })
    .toBuffer();
}
