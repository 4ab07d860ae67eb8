const CORRECTIONS: readonly [RegExp, string][] = [
  // A list bullet
  [/^(?:[«»‹›°®©¢=_.,‚·*+]{1,2}(?: |(?=\d\/))|[«»‹›°®©¢](?=\d)|[eе] |[oо] (?=\d))/gm, '• '],
  // The stem of the digit 1, read once more as a bracket
  [/(?<=^(?:• )?)[[\]|](?=1[\d/ ])/gm, ''],
  // Pounds
  [/(?:(?<!\p{L})[|I]|(?<=\d )1)b(?=s?\b)/gu, 'lb'],
  // The digit 1 before a unit
  [/^(• )?[Il|] (?=cup|tbsp|tsp|tablespoon|teaspoon|large|small|medium|lb|kg)/gm, '$11 '],
  // The digits 3 and 0 as a step number or before a unit
  [/(?<=^| )З(?=\. |[\dО]* ?(?:шт|ст|ч|г|мл)(?![а-яё]))/gm, '3'],
  [/(?<=\d)О(?=[\d ])/g, '0'],
  // The digit 4 before a spoon measure
  [/(?<=^| )[ДА] ?(?=(?:[чЧ]|ст|СТ)\. ?[лЛ])/gm, '4 '],
];

/** Corrects the substitutions that Tesseract commonly makes in lists. */
export function correctRecognizedText(text: string): string {
  return CORRECTIONS.reduce(
    (correctedText, [pattern, replacement]) => correctedText.replace(pattern, replacement),
    text,
  );
}
