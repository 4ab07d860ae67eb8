import { createRequire } from 'node:module';
import path from 'node:path';
import { LANGUAGES, type Language } from '@tarelka/core/platform/common/language';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import type { Page } from 'tesseract.js';
import { resolveServerPath } from '../../../../paths';
import { correctRecognizedText } from './ocrCorrections';
import { formatInReadingOrder } from './readingOrder';

/** Text of the other language scores well below this, so reaching it ends the search. */
const MIN_RELIABLE_CONFIDENCE = 80;
const PAGE_EDGE_PIXELS = 2048;
/** The paper's brightness is the median over a window of a few text lines. */
const BACKGROUND_EDGE_PIXELS = 400;
const BACKGROUND_WINDOW_PIXELS = 25;
const WHITE_LEVEL = 255;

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

interface Recognition {
  pageTexts: string[];
  /** Mean word confidence, from 0 to 100. */
  confidence: number;
}

/** Produces dark text on white at a size that Tesseract reads well, without shadows. */
async function preparePageImage(image: Uint8Array): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const { data: levels, info } = await sharp(image)
    .resize(PAGE_EDGE_PIXELS, PAGE_EDGE_PIXELS, { fit: 'inside' })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(image)
    .resize(BACKGROUND_EDGE_PIXELS, BACKGROUND_EDGE_PIXELS, { fit: 'fill' })
    .grayscale()
    .png()
    .toBuffer();
  const paper = await sharp(thumbnail).median(BACKGROUND_WINDOW_PIXELS).toBuffer();
  const paperLevels = await sharp(paper)
    .resize(info.width, info.height, { fit: 'fill' })
    .grayscale()
    .raw()
    .toBuffer();
  // Ink is lighter than its background in a screenshot of a dark theme.
  const isInverted =
    levels.reduce((sum, level, index) => sum + level - (paperLevels[index] ?? 0), 0) > 0;
  const normalizedLevels = levels.map((level, index) => {
    const paperLevel = paperLevels[index] ?? 0;
    return Math.min(
      WHITE_LEVEL,
      WHITE_LEVEL *
        (isInverted ? (WHITE_LEVEL - level) / (WHITE_LEVEL - paperLevel) : level / paperLevel),
    );
  });
  return sharp(normalizedLevels, { raw: info })
    .toColorspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}

function readPageText({ blocks }: Page): string {
  const paragraphs = (blocks ?? []).flatMap((block) => block.paragraphs);
  return correctRecognizedText(formatInReadingOrder(paragraphs.map(({ lines }) => lines)));
}

async function recognizeInLanguage(
  images: readonly Buffer[],
  language: Language,
): Promise<Recognition> {
  const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
  const { code, directory } = LANGUAGE_DATA[language];
  const worker = await createWorker(code, OEM.LSTM_ONLY, {
    langPath: directory,
    cacheMethod: 'none',
  });
  try {
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.AUTO,

      user_defined_dpi: '200',
    });
    const pages = [];
    for (const image of images)
      pages.push(
        (await worker.recognize(image, { rotateAuto: true }, { text: true, blocks: true })).data,
      );
    const textLength = Math.max(
      1,
      sumBy(pages, ({ text }) => text.length),
    );
    return {
      pageTexts: pages.map(readPageText),
      confidence: sumBy(pages, ({ text, confidence }) => text.length * confidence) / textLength,
    };
  } finally {
    await worker.terminate();
  }
}

/** Loads one language at a time: a combined model confuses Latin and Cyrillic look-alike letters. */
export async function recognizeText(
  images: readonly Uint8Array[],
  preferredLanguage: Language,
): Promise<{ pageTexts: string[]; isReliable: boolean }> {
  const preparedImages = [];
  for (const image of images) preparedImages.push(await preparePageImage(image));
  let best: Recognition = { pageTexts: [], confidence: 0 };
  for (const language of new Set([preferredLanguage, ...LANGUAGES])) {
    const recognition = await recognizeInLanguage(preparedImages, language);
    if (recognition.confidence > best.confidence) best = recognition;
    if (best.confidence >= MIN_RELIABLE_CONFIDENCE) break;
  }
  return { pageTexts: best.pageTexts, isReliable: best.confidence >= MIN_RELIABLE_CONFIDENCE };
}
