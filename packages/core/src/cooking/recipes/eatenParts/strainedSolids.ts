import { sumBy } from '../../../platform/common/numbers';
import {
  findActionIndex,
  isMeat,
  type EatenPartRule,
  type IngredientUse,
  type RecipeMethod,
} from './ingredientUse';

/** The share of a food's nutrients that passes into the liquid. */
const EXTRACTED_SHARE = 0.1;
const MIN_STOCK_WATER_GRAMS = 900;
/** A recipe for a stock ends within this many sentences of the straining. */
const MAX_CLOSING_SENTENCE_COUNT = 3;

const AROMATICS = 'onion|shallot|leek|carrot|celery|garlic|ginger|lemongrass';
const RUSSIAN_AROMATICS = '(лук|морков|сельдере|чеснок|имбир)';
const AROMATIC_ID = new RegExp(AROMATICS);
const SOLIDS_DISCARDING =
  /(discard\w*|throw (away|out)) (all )?(of )?(the )?(\w+ )?solids|гущу (выбро|выкин)/;
const VEGETABLES_DISCARDING =
  /(discard\w*|throw (away|out)) (the )?(bones and )?(vegetables|veg\b|veggies|aromatics)|(овощи|коренья) ([а-я]+ ){0,3}(выбро|выкин)/;
const LATER_ADDITION = /\badd (the )?(\w+ )?veg|добав[а-я]+ овощи/;
const MEAT_REUSE = /\bmeat\b|poach|shred|return|platter|set aside|мяс[оа]/;
/** In "discard the onion skins" and «шелуху выбросьте» only a part is discarded. */
const AROMATIC_DISCARDING = new RegExp(
  String.raw`discard\w* (the )?(\w+,? ){0,4}(${AROMATICS})s?\b(?! (peel|skin|end|top|root|lea|part|green|until))` +
    `|^(?!.*(шелух|кожур|хвост)).*(${RUSSIAN_AROMATICS}[^,]{0,40}вы(бро[сш]|кин)|вы(бро[сш]|кин)[^,]{0,30}${RUSSIAN_AROMATICS})`,
);

function isStrainedOut(use: IngredientUse, method: RecipeMethod, pattern: RegExp): boolean {
  const { sentences } = method;
  const index = findActionIndex(use, method, pattern);
  // A food that no step names may be added after the straining, unless the recipe ends there.
  const lastIndex = use.sentenceIndexes.at(-1) ?? sentences.length - 1 - MAX_CLOSING_SENTENCE_COUNT;
  const isAddedLater =
    use.sentenceIndexes.length === 0 && LATER_ADDITION.test(sentences[index + 1] ?? '');
  return index >= 0 && lastIndex <= index && !isAddedLater;
}

function isDiscardedAromatic(use: IngredientUse, method: RecipeMethod): boolean {
  return (
    AROMATIC_ID.test(use.food.id) &&
    (AROMATIC_DISCARDING.test(method.sentences[use.sentenceIndexes.at(-1) ?? -1] ?? '') ||
      isStrainedOut(use, method, SOLIDS_DISCARDING) ||
      isStrainedOut(use, method, VEGETABLES_DISCARDING))
  );
}

function isDiscardedMeat(use: IngredientUse, method: RecipeMethod): boolean {
  const waterGrams = sumBy(method.uses, ({ food, grams }) => (food.id === 'water' ? grams : 0));
  return (
    isMeat(use) &&
    waterGrams >= MIN_STOCK_WATER_GRAMS &&
    !MEAT_REUSE.test(method.text) &&
    isStrainedOut(use, method, SOLIDS_DISCARDING)
  );
}

/** Applies to the vegetables and the meat that flavor a stock and are then thrown away. */
export const inferStrainedPart: EatenPartRule = (use, method) =>
  isDiscardedAromatic(use, method) || isDiscardedMeat(use, method)
    ? { reason: 'discarded', share: EXTRACTED_SHARE }
    : null;
