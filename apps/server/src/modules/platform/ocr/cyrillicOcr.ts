import { sumBy } from '@tarelka/core/platform/common/numbers';
import sharp from 'sharp';
import tesseract from 'tesseract.js';
import { resolveServerPath } from '../../../paths';
import { openPixels, type CroppedLine } from './paddleOcr';

const LINE_HEIGHT_PIXELS = 56;
const MARGIN_PIXELS = 12;

export type LineReader = (line: CroppedLine) => Promise<CroppedLine>;

/** Produces dark text on white, at a size that Tesseract reads well. */
async function prepareLineImage({ crop }: CroppedLine): Promise<Buffer> {
  const { data: levels, info } = await openPixels(crop)
    .resize({ height: LINE_HEIGHT_PIXELS })
    .grayscale()
    .normalize()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const sortedLevels = [...Uint8Array.from(levels).sort()];
  // The background is the median level, and ink pulls the mean towards its own.
  const backgroundLevel = sortedLevels[sortedLevels.length >> 1] ?? 0;
  const isInverted = sumBy(sortedLevels, (level) => level - backgroundLevel) > 0;
  return sharp(isInverted ? levels.map((level) => 255 - level) : levels, { raw: info })
    .extend({
      top: MARGIN_PIXELS,
      bottom: MARGIN_PIXELS,
      left: MARGIN_PIXELS,
      right: MARGIN_PIXELS,
      background: 'white',
    })
    .toColorspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** Runs `operation` with a Tesseract worker that reads single lines as Russian. */
export async function runWithCyrillicReader<Result>(
  operation: (readLine: LineReader) => Promise<Result>,
): Promise<Result> {
  const worker = await tesseract.createWorker('rus', tesseract.OEM.LSTM_ONLY, {
    langPath: resolveServerPath('assets/ocr'),
    cacheMethod: 'none',
  });
  try {
    await worker.setParameters({
      tessedit_pageseg_mode: tesseract.PSM.SINGLE_LINE,
      user_defined_dpi: '300',
      debug_file: '/dev/null',
    });
    return await operation(async (line) => {
      const { text, confidence } = (await worker.recognize(await prepareLineImage(line))).data;
      return { ...line, text: text.trim(), confidence: confidence / 100 };
    });
  } finally {
    await worker.terminate();
  }
}
