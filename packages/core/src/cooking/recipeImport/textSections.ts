import { convertNumeralsToDigits } from '../recipes/numerals';
import { splitSentences } from '../recipes/sentences';
import { findStepAmounts } from '../recipes/stepAmounts';
import {
  endsSentence,
  hasCookingInstruction,
  hasLeadingQuantity,
  hasMeasure,
  isIngredientEnumeration,
  isProse,
  isQuantifiedIngredient,
  isSubheading,
} from './lineFeatures';
import { getSectionKind, type SectionKind } from './sectionHeadings';
import type { TextLine } from './textLines';

const LOOKAHEAD_LINE_COUNT = 12;
const MAX_SHORT_ENTRY_WORD_COUNT = 4;
const HEADING_QUALIFIER = / ((?:for the|для) \D+?):?$/i;

type Sections = Record<SectionKind | 'introduction', TextLine[]>;

/** Returns the lines after `index` up to the next sentence or paragraph, and that line. */
function listFollowingEntries(
  lines: readonly TextLine[],
  index: number,
): { entries: TextLine[]; nextLine?: TextLine } {
  const followingLines = lines.slice(index + 1, index + LOOKAHEAD_LINE_COUNT);
  const endIndex = followingLines.findIndex(
    ({ text, startsParagraph }) => startsParagraph || isProse(text),
  );
  return endIndex === -1
    ? { entries: followingLines }
    : { entries: followingLines.slice(0, endIndex), nextLine: followingLines[endIndex] };
}

function startsIngredientList(lines: readonly TextLine[], index: number): boolean {
  const [line, ...nextLines] = lines.slice(index, index + 3);
  if (!line) return false;
  if (isIngredientEnumeration(line.text)) return true;
  const isTitle =
    index === 0 && !hasMeasure(line.text) && !(line.marker && hasLeadingQuantity(line.text));
  if (isTitle || isProse(line.text)) return false;
  const hasQuantity = ({ text }: TextLine): boolean => isQuantifiedIngredient(text);
  if ((hasQuantity(line) || isSubheading(line.text)) && nextLines.some(hasQuantity)) return true;
  if (endsSentence(line.text)) return false;
  const { entries, nextLine } = listFollowingEntries(lines, index);
  return (
    entries.filter(hasQuantity).length >= 2 ||
    (entries.length >= 2 && hasCookingInstruction(nextLine?.text ?? ''))
  );
}

/** A short entry such as "Roast chicken" reads like an instruction, so its position decides. */
function startsSteps(lines: readonly TextLine[], index: number): boolean {
  const [line, ...nextLines] = lines.slice(index, index + LOOKAHEAD_LINE_COUNT);
  if (!line || !isProse(line.text) || isIngredientEnumeration(line.text)) return false;
  const isShortEntry = ({ text, startsParagraph, marker }: TextLine): boolean =>
    !startsParagraph &&
    marker !== 'number' &&
    !endsSentence(text) &&
    text.split(' ').length <= MAX_SHORT_ENTRY_WORD_COUNT;
  const lookaheadLine = nextLines.find(
    (nextLine) => !isShortEntry(nextLine) || hasLeadingQuantity(nextLine.text),
  );
  if (!isShortEntry(line) || !lookaheadLine) return true;
  return !(lookaheadLine.startsParagraph ? hasCookingInstruction : isQuantifiedIngredient)(
    lookaheadLine.text,
  );
}

/** Assigns each line to a section by the headings, and by the form of the lines where one is missing. */
export function assignSections(lines: readonly TextLine[]): Sections {
  const sections: Sections = { introduction: [], ingredients: [], steps: [], other: [] };
  const kinds = lines.map(({ text }) => getSectionKind(text));
  const hasIngredientHeading = kinds.includes('ingredients');
  const lastStepHeadingIndex = kinds.lastIndexOf('steps');
  let section: keyof Sections = 'introduction';
  let isInterruptedSteps = false;

  lines.forEach((line, index) => {
    const kind = kinds[index];
    if (kind) {
      isInterruptedSteps = kind === 'other' && section === 'steps';
      section = kind === 'other' && section === 'introduction' ? section : kind;
      const qualifier = kind === 'ingredients' && HEADING_QUALIFIER.exec(line.text)?.[1];
      if (qualifier) sections.ingredients.push({ ...line, text: `${qualifier}:` });
      return;
    }
    const hasStepHeadingAhead = index < lastStepHeadingIndex;
    if (section === 'introduction') {
      if (!hasIngredientHeading && startsIngredientList(lines, index)) section = 'ingredients';
    } else if (section === 'ingredients') {
      if (!hasStepHeadingAhead && sections.ingredients.length > 0 && startsSteps(lines, index))
        section = 'steps';
    } else if (section === 'steps') {
      if (isSubheading(line.text) && startsIngredientList(lines, index + 1))
        section = 'ingredients';
    } else if (isInterruptedSteps && kinds[index - 2] === 'other') {
      // A one-line tip between numbered steps does not end them.
      if (line.marker === 'number' && lines[index - 1]?.marker !== 'number') section = 'steps';
    }
    sections[section].push(line);
  });

  if (sections.steps.length === 0) {
    const instructions = sections.introduction.filter(({ text }) => hasCookingInstruction(text));
    const sentences = instructions.flatMap(({ text }) => splitSentences(text));
    const isProseRecipe =
      [
        sentences.filter(hasCookingInstruction).length >= 2,
        sentences.map(convertNumeralsToDigits).some(hasMeasure),
        sentences.slice(0, LOOKAHEAD_LINE_COUNT).flatMap(findStepAmounts).length >= 2,
      ].filter(Boolean).length >= 2;
    // Without a list, a sentence that only states amounts is kept for the ingredients that it names.
    const hasAmounts = ({ text }: TextLine, index: number): boolean =>
      index > 0 && sections.ingredients.length === 0 && hasMeasure(text);
    if (instructions.length >= 2 || isProseRecipe) {
      sections.steps = sections.introduction.filter(
        (line, index) => hasCookingInstruction(line.text) || hasAmounts(line, index),
      );
    }
  }
  return sections;
}
