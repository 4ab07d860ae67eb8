/** What the Latin recognizer writes for each Cyrillic letter of either case, in lower case. */
// prettier-ignore
const LATIN_HOMOGLYPHS: Record<string, string> = {
  а: 'a', б: '6b5', в: 'b8', г: 'rt', д: 'ad', е: 'e', ё: 'e', ж: 'kxw', з: '3', и: 'unmh', й: 'unmi',
  к: 'k', л: 'nj', м: 'm', н: 'h', о: 'o0', п: 'n', р: 'p', с: 'c', т: 't', у: 'y', х: 'x', ц: 'u',
  ч: '4y', ш: 'w', щ: 'wu', ы: 'b', ь: 'b', э: '3', я: 'ra',
};
/** Tesseract writes these letters for digits and fractions. */
const DIGIT_LIKE_WORD = /(?<!\p{L})(?!Ч\.)(?:[ЗзОбУЧИЙ]+|[YV][a-z]?|(?<=%)[a-z])(?!\p{L})/gu;
const NUMERIC_TEXT = /^[^\p{L}]*\d[^\p{L}]*$/u;

/** Both arguments are single lower-case characters. */
export function isSameGlyph(expectedCharacter: string, recognizedCharacter: string): boolean {
  return (
    expectedCharacter === recognizedCharacter ||
    (LATIN_HOMOGLYPHS[expectedCharacter]?.includes(recognizedCharacter) ?? false)
  );
}

/** Returns, for each offset of `wordText`, the first and last offsets of `latinText` aligned with it. */
function alignOffsets(wordText: string, latinText: string): [number, number][] {
  const [source, target] = [wordText.toLowerCase(), latinText.toLowerCase()];
  const rowLength = target.length + 1;
  const costs = new Float64Array((source.length + 1) * rowLength);
  const getCost = (row: number, column: number): number =>
    row < 0 || column < 0 ? Infinity : (costs[row * rowLength + column] ?? 0);
  const listStepCosts = (row: number, column: number): number[] => {
    const [expected, recognized] = [source.charAt(row - 1), target.charAt(column - 1)];
    const isSameClass =
      /\p{L}/u.test(expected) === /\p{L}/u.test(recognized) &&
      expected !== ' ' &&
      recognized !== ' ';
    const substitutionCost = isSameClass ? 1 : 1.5;
    return [
      getCost(row - 1, column - 1) + (isSameGlyph(expected, recognized) ? 0 : substitutionCost),
      getCost(row - 1, column) + (expected === ' ' ? 0.25 : 0.75),
      getCost(row, column - 1) + (recognized === ' ' ? 0.25 : 0.75),
    ];
  };
  for (let index = 1; index < costs.length; index += 1)
    costs[index] = Math.min(...listStepCosts(Math.floor(index / rowLength), index % rowLength));
  const offsets: [number, number][] = [];
  for (let row = source.length, column = target.length; row >= 0;) {
    offsets[row] = [column, offsets[row]?.[1] ?? column];
    const stepIndex = listStepCosts(row, column).indexOf(getCost(row, column));
    if (stepIndex !== 2) row -= 1;
    if (stepIndex !== 1) column -= 1;
  }
  return offsets;
}

/**
 * Replaces each gap between the words of `wordText`, where numbers are printed. `resolveGap` also
 * receives that gap in each of `latinTexts`, which are other readings of the same line.
 */
export function replaceGaps(
  wordText: string,
  latinTexts: readonly string[],
  resolveGap: (gap: string, latinGaps: string[]) => string,
): string {
  const text = ` ${wordText} `;
  const readings = latinTexts.map((latinText) => ({
    latinText,
    offsets: alignOffsets(text, latinText),
  }));
  return text
    .replace(DIGIT_LIKE_WORD, (word) => '0'.repeat(word.length))
    .replace(/\P{L}+/gu, ({ length }, start: number) =>
      resolveGap(
        text.slice(start, start + length),
        readings.map(({ latinText, offsets }) =>
          latinText.slice(offsets[start]?.[0], offsets[start + length]?.[1]),
        ),
      ),
    )
    .trim();
}

function countSeparators(text: string): number {
  return text.match(/\d[.,/](?=\d)/g)?.length ?? 0;
}

/** Combines two readings of one line: the words of `cyrillicText` and the numbers of `latinText`. */
export function mergeReadings(cyrillicText: string, latinText: string): string {
  return replaceGaps(cyrillicText, [latinText], (gap, [alignedText = '']) => {
    const latinGap = alignedText.replace(/^\p{L}+|\p{L}+$/gu, '');
    if (!NUMERIC_TEXT.test(latinGap) || !/[^\s.,:;()—–-]/.test(gap)) return gap;
    // Each engine drops separators, so the reading that keeps more of them is the better one.
    const hasSameDigits = gap.replace(/\D/g, '') === latinGap.replace(/\D/g, '');
    return hasSameDigits && countSeparators(gap) >= countSeparators(latinGap)
      ? gap
      : ` ${latinGap.trim()} `;
  });
}
