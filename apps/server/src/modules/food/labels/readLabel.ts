import type { LabelReading } from '@tarelka/core/food/labels/endpoints';
import type { Language } from '@tarelka/core/platform/common/language';
import { mergeReadings } from '../../platform/ocr/homoglyphs';
import { readTextLines, recognizeLines, type CroppedLine } from '../../platform/ocr/paddleOcr';
import { runWithTesseract } from '../../platform/ocr/tesseractOcr';
import type { TextLine } from '../../platform/ocr/textLine';
import { findMinimum } from './findMinimum';
import { parseLabel } from './parseLabel';

const STRETCH_FACTOR = 1.7;

/** Returns alternative transcripts of the same lines. */
type RecognitionPass = (lines: readonly CroppedLine[]) => Promise<TextLine[][]>;

async function readStretched(lines: readonly CroppedLine[]): Promise<TextLine[][]> {
  const stretchedLines = await recognizeLines(lines, STRETCH_FACTOR);
  const mostConfidentLines = stretchedLines.map((line, index) => {
    const original = lines[index] ?? line;
    return original.confidence > line.confidence ? original : line;
  });
  return [mostConfidentLines, stretchedLines];
}

function readCyrillic(lines: readonly CroppedLine[]): Promise<TextLine[][]> {
  return runWithTesseract('ru', async (readLine) => {
    const [mergedLines, cyrillicLines]: [TextLine[], TextLine[]] = [[], []];
    for (const line of lines) {
      const isNumeric = /^[\d.,% ]+[gr]?$/.test(line.text);
      const cyrillicLine = isNumeric ? line : await readLine(line);
      const confidence = Math.max(line.confidence, cyrillicLine.confidence);
      mergedLines.push({
        ...line,
        confidence,
        text: mergeReadings(cyrillicLine.text, line.text) || line.text,
      });
      cyrillicLines.push(cyrillicLine);
    }
    return [mergedLines, cyrillicLines];
  });
}

/** Reads a photo of a nutrition label. Further passes run only while a field is in doubt. */
export async function readLabel({
  image,
  language,
}: {
  image: Uint8Array;
  language: Language;
}): Promise<LabelReading | null> {
  const lines = await readTextLines(image);
  if (lines.length === 0) return null;
  const passes: RecognitionPass[] =
    language === 'ru' ? [readCyrillic, readStretched] : [readStretched, readCyrillic];
  let best = parseLabel(lines);
  for (const runPass of passes) {
    if (best?.reading.doubtfulFields.length === 0) break;
    const isLatinLabel = best && lines.some(({ text }) => /prote|hydrat/i.test(text));
    if (runPass === readCyrillic && isLatinLabel) continue;
    const results = [best, ...(await runPass(lines)).map(parseLabel)].flatMap(
      (result) => result ?? [],
    );
    best = findMinimum(results, ({ cost }) => cost);
  }
  return best?.reading ?? null;
}
