import {
  hasCookingInstruction,
  hasMeasure,
  isProse,
  isQuantifiedIngredient,
  isSubheading,
} from './lineFeatures';
import { getSectionKind, type SectionKind } from './sectionHeadings';
import type { TextLine } from './textLines';

const HEADING_QUALIFIER = / ((?:for the|для) \D+?):?$/i;

type Sections = Record<SectionKind | 'introduction', TextLine[]>;

/** Splits "2 eggs, 1,5 cups milk (cold, whole); salt" at separators outside numbers and brackets. */
export function splitEnumeration(text: string): string[] {
  return text.split(/(?:;|,(?!\d)|(?<!\d),)\s*(?![^()]{0,100}\))/).filter(Boolean);
}

export function isIngredientEnumeration(text: string): boolean {
  const parts = splitEnumeration(text);
  return (
    !parts.some(isProse) &&
    parts.filter((part) => /\d/.test(part) && isQuantifiedIngredient(part)).length >= 2 &&
    parts.length >= 3
  );
}

function startsIngredientList(lines: readonly TextLine[], index: number): boolean {
  const [line, ...nextLines] = lines.slice(index, index + 3);
  if (!line) return false;
  if (isIngredientEnumeration(line.text)) return true;
  const isListEntry =
    index === 0 && !line.marker
      ? hasMeasure(line.text) && !isProse(line.text)
      : isQuantifiedIngredient(line.text) ||
        (index > 0 &&
          (isSubheading(line.text) || (line.marker === 'bullet' && !isProse(line.text))));
  return isListEntry && nextLines.some(({ text }) => isQuantifiedIngredient(text));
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
      const isStep = isProse(line.text) && !isIngredientEnumeration(line.text);
      if (isStep && !hasStepHeadingAhead && sections.ingredients.length > 0) section = 'steps';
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
    if (instructions.length >= 2) sections.steps = instructions;
  }
  return sections;
}
