import { KILOJOULES_PER_KCAL } from '../../food/nutrition/conversions';
import { isAmbiguousDecimal, roundTo } from '../../platform/common/numbers';
import { MAX_PUBLISHED_VALUE } from '../recipes/recipe';
import type { ExtractedRecipe } from './extractedRecipe';

const MAX_FIGURE_LINE_LENGTH = 300;
const MAX_NUTRITION_TEXT_LENGTH = 2000;
/** The macros are on the line of the energy or this many lines below it. */
const MAX_MACRO_LINE_OFFSET = 5;
const NUMBER = String.raw`\d{1,5}(?:[.,]\d{1,3})?`;
const PER_100_GRAMS = /(?:^|per |на |в |\/ ?)100 ?(?:g|ml|г|мл)/i;
const PER_SERVING = /(?:per|each|a|\/) ?(?:serving|portion)|(?:на|в) (?:одн[а-я]+ |1 )?порци[юи]/i;
const ENERGY = new RegExp(
  String.raw`(${NUMBER}) ?(?:k?cal|ккал)|(?:calories|калори[а-я]+)[^\d\n]{0,20}(${NUMBER})(?! порци)`,
  'i',
);
const MACRO_NAMES = {
  protein: 'protein|белк[а-я]+',
  fat: 'fat|жир[а-я]*',
  carbs: 'carb[a-z]*|углевод[а-я]+',
};

type FigureTexts = Partial<Record<'kcal' | 'protein' | 'fat' | 'carbs' | 'basis', string>>;

function parseFigure(text = ''): number | null {
  const digits = /\d+(?:[.,]\d+)?/.exec(text)?.[0];
  if (!digits) return null;
  const value = Number(digits.replace(',', isAmbiguousDecimal(digits) ? '' : '.'));
  return value <= MAX_PUBLISHED_VALUE ? roundTo(value, 1) : null;
}

/** Parses figures such as "1,020 calories" and "12,5 г". Figures per 100 g are not a serving's. */
export function parsePublishedNutrition(texts: FigureTexts): ExtractedRecipe['nutrition'] {
  const energyText = (texts.kcal ?? '').slice(0, MAX_FIGURE_LINE_LENGTH);
  const kcalText = ENERGY.exec(energyText)?.[1];
  const energy = parseFigure(kcalText ?? energyText) ?? 0;
  const isKilojoules = !kcalText && /kj|кдж/i.test(energyText);
  const kcal = Math.round(isKilojoules ? energy / KILOJOULES_PER_KCAL : energy);
  if (kcal === 0 || PER_100_GRAMS.test(texts.basis ?? '')) return undefined;
  return {
    kcal,
    protein: parseFigure(texts.protein),
    fat: parseFigure(texts.fat),
    carbs: parseFigure(texts.carbs),
  };
}

/** Parses a text that holds only the figures of a serving: "Calories: 420, Protein: 30 g". */
export function parseNutritionText(nutritionText: string): ExtractedRecipe['nutrition'] {
  const text = nutritionText.slice(0, MAX_NUTRITION_TEXT_LENGTH);
  const isNumberFirst = /\d ?[gг] (?:protein|белк)/i.test(text) && !/(protein|белки):/i.test(text);
  const findMacro = (key: keyof typeof MACRO_NAMES): string | undefined =>
    new RegExp(
      isNumberFirst
        ? `(${NUMBER}) ?[gг] (?:total )?(?:${MACRO_NAMES[key]})`
        : `(?<!saturated |trans |net |from )(?:${MACRO_NAMES[key]})[ :—–-]{1,3}(${NUMBER})`,
      'i',
    ).exec(text)?.[1];
  const energy = ENERGY.exec(text);
  return parsePublishedNutrition({
    kcal: energy?.[1] ?? energy?.[2],
    protein: findMacro('protein'),
    fat: findMacro('fat'),
    carbs: findMacro('carbs'),
    basis: PER_SERVING.test(text) ? '' : text,
  });
}

/** Finds the figures that `lines` state for a serving: "Per serving: 420 kcal, 30 g protein". */
export function findPublishedNutrition(lines: readonly string[]): ExtractedRecipe['nutrition'] {
  const shortLines = lines.filter((line) => line.length <= MAX_FIGURE_LINE_LENGTH);
  const lineIndex = shortLines.findIndex(
    (line, index) =>
      ENERGY.test(line) &&
      !PER_100_GRAMS.test(line) &&
      PER_SERVING.test(`${shortLines[index - 1] ?? ''} ${line}`),
  );
  if (lineIndex < 0) return undefined;
  const figureLines = shortLines.slice(lineIndex, lineIndex + MAX_MACRO_LINE_OFFSET + 1);
  return parseNutritionText(['Per serving', ...figureLines].join('\n'));
}
