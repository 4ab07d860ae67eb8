import { createRequire } from 'node:module';
import path from 'node:path';
import type { Language } from '@tarelka/core/platform/common/language';
import tesseract from 'tesseract.js';
import { resolveServerPath } from '../../../paths';
import { normalizeCrop, openLevels } from './grayImage';
import type { CroppedLine } from './paddleOcr';

const LINE_HEIGHT_PIXELS = 56;
const MARGIN_PIXELS = 12;

const LANGUAGE_DATA: Record<Language, { code: string; directory: string }> = {
  en: {
    code: 'eng',
    directory: path.dirname(
      createRequire(import.meta.url).resolve(
        '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
      ),
    ),
  },
  ru: { code: 'rus', directory: resolveServerPath('assets/ocr') },
};

type LineReader = (line: CroppedLine) => Promise<CroppedLine>;

async function prepareLineImage(line: CroppedLine): Promise<Buffer> {
  return openLevels(await normalizeCrop(line, LINE_HEIGHT_PIXELS))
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

/** Runs `operation` with a Tesseract worker that reads single lines in `language`. */
export async function runWithTesseract<Result>(
  language: Language,
  operation: (readLine: LineReader) => Promise<Result>,
): Promise<Result> {
  const { code, directory } = LANGUAGE_DATA[language];
  const worker = await tesseract.createWorker(code, tesseract.OEM.LSTM_ONLY, {
    langPath: directory,
    cacheMethod: 'none',
  });
  try {
    await worker.setParameters({
      tessedit_pageseg_mode: tesseract.PSM.SINGLE_LINE,
      user_defined_dpi: '300',
      debug_file: '/dev/null', // In the WebAssembly file system
    });
    return await operation(async (line) => {
      const { text, confidence } = (await worker.recognize(await prepareLineImage(line))).data;
      return { ...line, text: text.trim(), confidence: confidence / 100 };
    });
  } finally {
    await worker.terminate();
  }
}
