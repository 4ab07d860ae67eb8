import { hasMeasure, isBareAmount } from './lineFeatures';
import { isFactLine } from './recipeFacts';

/** Copied pages spell a unit out for screen readers and repeat it: "10 minutes mins". */
const REPEATED_UNIT = /\b(min(?:ute)?s?|hours?) (?:min(?:ute)?s?|h(?:ou)?rs?)\b/gi;

/**
 * Joins a label with its value on the next line ("Servings:", "8"), and a fact with one that is
 * recognized only among others ("Prep 10 min", "Cook 40 min").
 */
export function joinFactLines<Line extends { text: string }>(lines: readonly Line[]): Line[] {
  const texts = lines.map(({ text }) => text.replace(REPEATED_UNIT, '$1'));
  const joinedLines: Line[] = [];
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index] as Line;
    const [text = '', nextText = ''] = texts.slice(index, index + 2);
    // A copied page loses the value of an input field, so "Servings" may precede "2 eggs".
    const isIngredient = hasMeasure(nextText) && !isBareAmount(nextText);
    const isLabel =
      !/\d/.test(text) && /^\d/.test(nextText) && !isIngredient && !isFactLine(nextText);
    const fact = isLabel ? `${text} ${nextText}` : text;
    const previousLine = joinedLines.at(-1);
    const factList = `${previousLine?.text} · ${fact}`;
    if (isFactLine(fact)) joinedLines.push({ ...line, text: fact });
    // A full stop marks an instruction: "Cook 40 min."
    else if (
      previousLine &&
      /\d.*[^.]$/.test(fact) &&
      isFactLine(previousLine.text) &&
      isFactLine(factList)
    )
      previousLine.text = factList;
    else {
      joinedLines.push(line);
      continue;
    }
    if (isLabel) index += 1;
  }
  return joinedLines;
}
