import { clampNumber, sumBy } from '../../../platform/common/numbers';
import { RECIPE_GRAMS_RANGE } from '../recipe';
import {
  hasSentence,
  isMeat,
  isOil,
  type EatenPartRule,
  type IngredientUse,
  type RecipeMethod,
} from './ingredientUse';
import { computeEdibleGrams } from './refuse';

/** Grams of oil absorbed per gram of fried food. `flour` is the dry mass of a dough or a coating. */
const UPTAKE_RATIOS = { meat: 0.02, flour: 0.25, other: 0.05 };
const FLOUR_ID = /flour$|starch|crumbs|panko|cornmeal|semolina/;
/** Less oil than this stays in the dish. */
const MIN_FRYING_GRAMS = { labelled: 60, unlabelled: 150 };
/** One to three tablespoons, for pan-frying in an unstated amount. */
const PAN_OIL_GRAMS = { min: 14, max: 42 };

const FRYING_LABEL = /\b(for|to) (\w+[ -])?(fry|saut|sear|cooking)|frying oil|для (об)?жар|фритюр/;
const DEEP_FRYING = /deep[ -]?(fat )?fr[yi]|фритюр|в большом количестве масла|в кипяще[ем] масл/;
const FRYING =
  /\bfr(y|ied|ying)\b|(hot|in the) oil|\boil\b(?![^\n]*preheat)[^\n]{0,60}\b(to|reaches|registers) (about )?\d{3}|жар|шумовк/;
const OIL_HEATING = /heat|fry|hot\b|грей|греть|гревае|кали|жар|фритюр/;
const OIL_DRAINING =
  /drain|paper[ -]towel|kitchen (paper|towel)|slotted|excess oil|wire rack|салфет|бумажн|шумовк/;
const OIL_POACHING =
  /confit\b|poach(?!\w* (the )?egg)|submerg|\bcover .{0,30}with (the )?(\w+ ){0,2}fat|конфи(?![а-я])/;
const FOOD_REMOVAL =
  /set aside|transfer|\bremove (?!from (the )?heat)|отлож|перелож|выньте|достань/;
const PAN_REUSE = /\breturn|same (pan|pot|skillet|oil)|верните|в том же|в этом же/;
const STEWING = /simmer|brais|\bstew|туш[иа]|том[ия]т|до готовности риса/;
const RICE_ADDITION =
  /\b(add|stir in) (the )?(\w+ )?rice|(засып|добав|вылож)[^\n]{0,30} рис(?![а-я])/;

function getUptakeRatio(use: IngredientUse): number {
  if (isOil(use) || use.aisle === 'drinks' || use.aisle === 'condiments') return 0;
  if (FLOUR_ID.test(use.food.id)) return UPTAKE_RATIOS.flour;
  return UPTAKE_RATIOS[isMeat(use) ? 'meat' : 'other'];
}

/** Sums the uptake of the foods, except those that the steps first use after the frying. */
function computeAbsorbedGrams(method: RecipeMethod): number {
  const fryingIndexes = method.sentences.flatMap((text, index) => (FRYING.test(text) ? index : []));
  const lastIndex = fryingIndexes.at(-1) ?? Infinity;
  return sumBy(
    method.uses.filter(({ sentenceIndexes: [firstIndex = 0] }) => firstIndex <= lastIndex),
    (use) => computeEdibleGrams(use, method) * getUptakeRatio(use),
  );
}

/** True when the steps go on to cook a stew or a pilaf in the oil. */
function isLeftInDish(use: IngredientUse, { sentences, text }: RecipeMethod): boolean {
  if (DEEP_FRYING.test(`${use.label}\n${text}`)) return false;
  const fryingIndex = sentences.findIndex((sentence) => FRYING.test(sentence));
  const laterText = sentences.slice(use.sentenceIndexes[0] ?? Math.max(0, fryingIndex)).join('\n');
  const isPanReused = !FOOD_REMOVAL.test(text) || PAN_REUSE.test(text);
  const isShallow =
    use.grams < 2 * MIN_FRYING_GRAMS.unlabelled && !OIL_DRAINING.test(text) && isPanReused;
  return STEWING.test(laterText) && (isShallow || RICE_ADDITION.test(laterText));
}

function isFryingOil(use: IngredientUse, method: RecipeMethod): boolean {
  if (use.grams >= 2 * MIN_FRYING_GRAMS.unlabelled && hasSentence(use, method, OIL_POACHING))
    return true;
  if (isLeftInDish(use, method)) return false;
  if (FRYING_LABEL.test(use.label)) return use.grams >= MIN_FRYING_GRAMS.labelled;
  if (use.grams < MIN_FRYING_GRAMS.unlabelled) return false;
  if (method.uses.some((other) => isOil(other) && other.grams > use.grams)) return false;
  return (
    DEEP_FRYING.test(method.text) ||
    (hasSentence(use, method, OIL_HEATING) &&
      FRYING.test(method.text) &&
      (OIL_DRAINING.test(method.text) || use.grams >= 2 * MIN_FRYING_GRAMS.unlabelled))
  );
}

/** Estimates the eaten mass of a cooking oil whose line states no amount. */
const inferUnmeasuredPart: EatenPartRule = (use, method) => {
  const isOnlyOil = !method.uses.some((other) => other !== use && isOil(other));
  const isHeated =
    FRYING_LABEL.test(use.label) || (isOnlyOil && hasSentence(use, method, OIL_HEATING));
  if (!isHeated || /spray|greas|смаз/.test(use.label)) return null;
  const absorbedGrams = computeAbsorbedGrams(method);
  const grams = DEEP_FRYING.test(`${use.label}\n${method.text}`)
    ? absorbedGrams
    : clampNumber(absorbedGrams, PAN_OIL_GRAMS.min, PAN_OIL_GRAMS.max);
  return { reason: 'frying', share: 1, grams: Math.round(Math.min(grams, RECIPE_GRAMS_RANGE.max)) };
};

export const inferFryingPart: EatenPartRule = (use, method) => {
  if (!isOil(use)) return null;
  if (use.grams === 0) return inferUnmeasuredPart(use, method);
  if (!isFryingOil(use, method)) return null;
  return {
    reason: 'frying',
    share: computeAbsorbedGrams(method) / use.grams || UPTAKE_RATIOS.other,
  };
};
