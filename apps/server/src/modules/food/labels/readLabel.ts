import type { LabelReading } from '@tarelka/core/food/labels/endpoints';
import type { Language } from '@tarelka/core/platform/common/language';
import { readCurvedLines } from '../../platform/ocr/curvedLines';
import {
  readTextPage,
  recognizeLine,
  type CroppedLine,
  type TextPage,
} from '../../platform/ocr/paddleOcr';
import type { TextLine } from '../../platform/ocr/textLine';
import { extractLabelRegion } from './labelRegion';
import { parseLabel } from './parseLabel';
import { readCyrillic } from './readCyrillic';
import { REQUIRED_KEYS } from './resolveValues';
import { listDifferences, selectReading, type RatedReading } from './selectReading';

const VERIFICATION_WIDTH_FACTOR = 1.7;
const REGION_WIDTH_FACTORS = [1.4, 2.2];
/** Subtracted from the cost of a reading for each transcript that gives the same figures. */
const AGREEMENT_GAIN = 0.65;
/** Further transcripts are unlikely to change a reading on which this many agree. */
const SUFFICIENT_AGREEMENT_COUNT = 3;

/** Reads the lines with one of `texts` again, stretched, which exposes most misread digits. */
async function verifyLines(
  lines: readonly CroppedLine[],
  texts: readonly string[],
): Promise<TextLine[]> {
  const results = [];
  for (const line of lines)
    results.push(
      texts.includes(line.text) ? await recognizeLine(line, VERIFICATION_WIDTH_FACTOR) : line,
    );
  return results;
}

/** Yields batches of transcripts of `page`, the cheapest first. */
async function* generateTranscripts(
  page: TextPage,
  language: Language,
): AsyncGenerator<TextLine[][]> {
  const isLatin = (lines: readonly TextLine[]): boolean =>
    lines.some(({ text }) => /prote|hydrat/i.test(text));
  const sourceTexts = parseLabel(page.lines)?.sourceTexts;
  if (sourceTexts) yield [page.lines, await verifyLines(page.lines, sourceTexts)];
  if (language === 'ru' && !isLatin(page.lines)) yield await readCyrillic(page.lines);
  const region = await extractLabelRegion(page);
  for (const [index, widthFactor] of REGION_WIDTH_FACTORS.entries()) {
    const lines = await readCurvedLines(region, widthFactor);
    yield [lines];
    if (index === 0 && !isLatin(lines)) yield await readCyrillic(lines);
  }
}

function countAgreements(reading: LabelReading, results: readonly RatedReading[]): number {
  return results.filter((other) => listDifferences(reading, other.reading).length === 0).length;
}

/** The main fields decide the energy and macronutrients per 100 g. */
export function hasDoubtfulMainField({ basis, doubtfulFields }: LabelReading): boolean {
  const mainFields = [
    ...REQUIRED_KEYS,
    'basis',
    ...(basis === 'perServing' ? ['servingSize'] : []),
  ];
  return doubtfulFields.some((field) => mainFields.includes(field));
}

/** Reads a photo of a nutrition label, and again in other ways while a main field is in doubt. */
export async function readLabel({
  image,
  language,
}: {
  image: Uint8Array;
  language: Language;
}): Promise<LabelReading | null> {
  const results: RatedReading[] = [];
  let best: LabelReading | undefined;
  for await (const transcripts of generateTranscripts(await readTextPage(image), language)) {
    results.push(...transcripts.flatMap((lines) => parseLabel(lines) ?? []));
    best = selectReading(
      results.map(({ reading, cost }) => ({
        reading,
        cost: cost - AGREEMENT_GAIN * countAgreements(reading, results),
      })),
    )?.reading;
    if (!best) continue;
    if (!hasDoubtfulMainField(best) || countAgreements(best, results) >= SUFFICIENT_AGREEMENT_COUNT)
      break;
  }
  return best ?? null;
}
