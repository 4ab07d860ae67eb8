import {
  MAX_DOUBTFUL_AMOUNT_COUNT,
  type DoubtfulAmount,
} from '@tarelka/core/cooking/recipeImport/endpoints';
import { LANGUAGES, type Language } from '@tarelka/core/platform/common/language';
import {
  openPixels,
  readTextPage,
  recognizeLine,
  type CroppedLine,
} from '../../../platform/ocr/paddleOcr';
import { runWithTesseract } from '../../../platform/ocr/tesseractOcr';
import { computeMeanConfidence } from '../../../platform/ocr/textLine';
import { voteOnAmounts, type VotedLine } from './amountVoting';
import { expandFractions } from './expandFractions';
import { correctRecognizedText } from './ocrCorrections';
import { formatInReadingOrder, groupIntoParagraphs } from './readingOrder';

/** Text of the other language scores well below this, so reaching it ends the search. */
const MIN_RELIABLE_CONFIDENCE = 0.8;
/** PaddleOCR scores Cyrillic text below this. */
const MIN_LATIN_CONFIDENCE = 0.9;
const MIN_LINE_CONFIDENCE = 0.55;
/** The small digits of a fraction are read better when the line is stretched. */
const STRETCH_FACTORS = [2, 2.8];
const CROP_SIZE_PIXELS = { width: 900, height: 72 };

/** `text` is Tesseract's, which keeps spaces and reads Cyrillic; PaddleOCR reads numbers better. */
interface DoubleReadLine extends CroppedLine {
  latinText: string;
  printedCrop: CroppedLine['crop'];
}

interface Recognition {
  pageTexts: string[];
  isReliable: boolean;
  doubtfulAmounts: DoubtfulAmount[];
}

async function readLatinLines(image: Uint8Array): Promise<DoubleReadLine[]> {
  const lines = [];
  for (const printedLine of (await readTextPage(image)).lines) {
    const line = await expandFractions(printedLine);
    lines.push({ ...line, latinText: line.text, printedCrop: printedLine.crop });
  }
  return lines;
}

function readWords(
  pages: readonly DoubleReadLine[][],
  language: Language,
): Promise<DoubleReadLine[][]> {
  return runWithTesseract(language, async (readLine) => {
    const results = [];
    for (const page of pages) {
      const lines = [];
      for (const latinLine of page) {
        const line = await readLine(latinLine);
        const isLatinBetter =
          line.confidence < MIN_LINE_CONFIDENCE &&
          latinLine.confidence >= MIN_LATIN_CONFIDENCE &&
          (language === 'en' || !/[a-z]/i.test(latinLine.text));
        const isNoise =
          Math.max(line.confidence, latinLine.confidence) < MIN_LINE_CONFIDENCE &&
          line.text.length < 4;
        const text = correctRecognizedText(isLatinBetter ? latinLine.text : line.text);
        if (!isNoise) lines.push({ ...latinLine, text, confidence: line.confidence });
      }
      results.push(lines);
    }
    return results;
  });
}

async function readAmounts(line: DoubleReadLine): Promise<DoubleReadLine & VotedLine> {
  const latinTexts = [line.latinText];
  if (!voteOnAmounts(line.text, latinTexts).isUnanimous) {
    for (const factor of STRETCH_FACTORS) latinTexts.push((await recognizeLine(line, factor)).text);
  }
  const vote = voteOnAmounts(line.text, latinTexts);
  return { ...line, ...vote, text: correctRecognizedText(vote.text) };
}

async function createDoubtfulAmount({
  text,
  printedCrop: crop,
}: DoubleReadLine): Promise<DoubtfulAmount> {
  const jpeg = await openPixels(crop)
    .resize({ ...CROP_SIZE_PIXELS, fit: 'inside' })
    .jpeg()
    .toBuffer();
  return {
    line: text,
    cropUri: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
    aspectRatio: crop.width / crop.height,
  };
}

/** Loads one language at a time: a combined model confuses Latin and Cyrillic look-alike letters. */
export async function recognizeText(
  images: readonly Uint8Array[],
  preferredLanguage: Language,
): Promise<Recognition> {
  const latinPages = [];
  for (const image of images) latinPages.push(await readLatinLines(image));
  const isLatin = computeMeanConfidence(latinPages.flat()) >= MIN_LATIN_CONFIDENCE;
  let best: { pages: DoubleReadLine[][]; confidence: number } = { pages: [], confidence: 0 };
  for (const language of new Set([isLatin ? 'en' : preferredLanguage, ...LANGUAGES] as const)) {
    const pages = await readWords(latinPages, language);
    const confidence = computeMeanConfidence(pages.flat());
    if (confidence > best.confidence) best = { pages, confidence };
    if (confidence >= MIN_RELIABLE_CONFIDENCE) break;
  }
  const pageTexts = [];
  const doubtfulLines = [];
  for (const page of best.pages) {
    const lines = [];
    for (const line of page) lines.push(await readAmounts(line));
    pageTexts.push(formatInReadingOrder(groupIntoParagraphs(lines)));
    doubtfulLines.push(...lines.filter(({ isDoubtful }) => isDoubtful));
  }
  return {
    pageTexts,
    isReliable: best.confidence >= MIN_RELIABLE_CONFIDENCE,
    doubtfulAmounts: await Promise.all(
      doubtfulLines.slice(0, MAX_DOUBTFUL_AMOUNT_COUNT).map(createDoubtfulAmount),
    ),
  };
}
