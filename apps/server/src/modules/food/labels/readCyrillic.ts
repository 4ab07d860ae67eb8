import { mergeReadings } from '../../platform/ocr/homoglyphs';
import type { CroppedLine } from '../../platform/ocr/paddleOcr';
import { runWithTesseract } from '../../platform/ocr/tesseractOcr';
import type { TextLine } from '../../platform/ocr/textLine';
import { findTerms } from './labelTerms';

/** In line heights. Tesseract is slow, and the back of a package can hold ten times as much text. */
const MAX_TOTAL_WIDTH = 200;

/** Returns the lines with words that are nearest to the nutrition figures. */
function selectWordLines(lines: readonly CroppedLine[]): CroppedLine[] {
  const anchors = lines.filter(({ text }) =>
    findTerms(text).some(({ term }) => term === 'energy' || term === 'carbs'),
  );
  const getDistance = (line: TextLine): number =>
    Math.min(Number.MAX_VALUE, ...anchors.map(({ y }) => Math.abs(y - line.y)));
  let totalWidth = 0;
  return lines
    .filter(({ text }) => !/^[\d.,% ]+[gr]?$/.test(text))
    .sort((first, second) => getDistance(first) - getDistance(second))
    .filter(({ width, height }) => (totalWidth += width / height) <= MAX_TOTAL_WIDTH);
}

/** Returns two transcripts: Tesseract's words with the numbers of `lines`, and Tesseract's own. */
export async function readCyrillic(lines: readonly CroppedLine[]): Promise<TextLine[][]> {
  const wordLines = selectWordLines(lines);
  if (wordLines.length === 0) return [];
  return runWithTesseract('ru', async (readLine) => {
    const [mergedLines, cyrillicLines]: [TextLine[], TextLine[]] = [[], []];
    for (const line of lines) {
      const cyrillicLine = wordLines.includes(line) ? await readLine(line) : line;
      const confidence = Math.max(line.confidence, cyrillicLine.confidence);
      // Merging drops letters beside a number, which would turn "1OO" into 1.
      const latinText = line.text.replace(/(?<=\d[oO]?)[oO]/g, '0');
      mergedLines.push({
        ...line,
        confidence,
        text: mergeReadings(cyrillicLine.text, latinText) || line.text,
      });
      cyrillicLines.push(cyrillicLine);
    }
    return [mergedLines, cyrillicLines];
  });
}
