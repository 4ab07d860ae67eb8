import { sumBy } from '../../../platform/common/numbers';
import {
  hasSentence,
  isMeat,
  type EatenPartRule,
  type IngredientUse,
  type RecipeMethod,
} from './ingredientUse';

const SHARES = { brine: 0.1, drainedMarinade: 0.25, marinade: 0.5 };
const MIN_MAIN_FOOD_GRAMS = 150;
const MIN_MAIN_FOOD_PROTEIN_GRAMS = 7;
const MIN_PICKLING_VINEGAR_GRAMS = 60;

const GRILLING = /\bgrill|barbecue(?! sauce)|skewer|грил|мангал|шампур/;
const BRINE_LABEL = /^[^|]*(brine|pickling|рассол).*\||for (the )?brin|для (рассол|засол)/;
const MARINADE_LABEL = /^[^|]*(marinade|маринад).*\||for (the )?marina|для марин/;
const SOAKING =
  /marinat(?!ed)|(to|and|it) marinade|soak the (chicken|livers?|fish|meat)|\bbrin(e|ing)\b|марину|маринова(ть|л)|рассол/;
const RESTING =
  /refrigerat|fridge|\bchill\b|overnight|let (it |them )?(sit|stand)|остав|холодильник|на ночь/;
const IMMERSING = /submerg|immers|marinade|зал(ей|ить|ива)|погруз|маринад/;
const LIQUID_DISCARDING =
  /(discard|drain|(shake|scrape|wipe|pour)\w* off|(remove|lift|take)\w* .{0,40}(from|out of)).{0,30}(marinade|brine)|excess (marinade|buttermilk|(to )?drip)|soak the (chicken|livers?|fish|meat)[^]{0,200}\bdrain|из (маринада|рассола)|сл(ей|ить|ива)[а-я]* (маринад|рассол)|(маринад|рассол) сл[еи]/;
const MEAT_WORD = /\b(meat|fish)\b|мяс|рыб/;
const RINSING = /\brinse|промо[йю]|промыть|ополосн/;
const MARINADE_REUSE =
  /reserv\w+ (the )?(marinade|rest|remain|half)|(\badd|pour in|boil|simmer|baste|brush|along with|together with).{0,40}marinade|(вместе с|оставш[а-я]+|пол[еи][йвт][а-я]*) маринад/;
/** A mixture that is made before the marinating, and served. */
const SAUCE =
  /\b(for|make|as) (the |a )?(\w+ )?(sauce|dressing|dip|salsa|slaw)\b|^[^|]*(sauce|dressing|соус|заправк).*\||для (соуса|заправки)/;
const PICKLING = /\bbrine\b|pickling|(to|let|them) pickle\b|закат|рассол|маринад/;
const POACHING_LIQUID_DISCARDING =
  /discard\w* (the )?(remaining )?((poaching|cooking) (liquid|syrup)|syrup)|сироп (слей|слить|выл)|сл(ей|ить)[а-я]* сироп/;

/** True for what is marinated, as opposed to the marinade. */
function isMainFood(use: IngredientUse): boolean {
  const isSolid =
    use.aisle === 'produce' ||
    (use.aisle !== 'condiments' && (use.food.per100g.protein ?? 0) >= MIN_MAIN_FOOD_PROTEIN_GRAMS);
  return (
    isMeat(use) || (isSolid && use.grams >= MIN_MAIN_FOOD_GRAMS && !use.food.id.endsWith('yogurt'))
  );
}

/** Finds the sentence that leaves the food in a liquid; -1 without one. */
function findSoakingIndex({ sentences, text, uses }: RecipeMethod): number {
  const index = sentences.findIndex((sentence) => SOAKING.test(sentence));
  const meats = uses.filter((use) => isMeat(use) && use.isRaw);
  if (index >= 0 || !IMMERSING.test(text) || meats.length === 0) return index;
  // A dough or a sauce also rests, so this sentence or the one before it must name the meat.
  const meatIndexes = new Set(meats.flatMap((use) => use.sentenceIndexes));
  const namesMeat = (sentenceIndex: number): boolean =>
    meatIndexes.has(sentenceIndex) || MEAT_WORD.test(sentences[sentenceIndex] ?? '');
  return sentences.findIndex(
    (sentence, restIndex) => RESTING.test(sentence) && [restIndex - 1, restIndex].some(namesMeat),
  );
}

/** Sugar and salt spread evenly through pickles and their brine, of which only the pickles are eaten. */
const inferPickledPart: EatenPartRule = (use, { uses, text }) => {
  const vinegarGrams = sumBy(uses, ({ food, grams }) => (/vinegar/.test(food.id) ? grams : 0));
  const isPickle =
    vinegarGrams >= MIN_PICKLING_VINEGAR_GRAMS && PICKLING.test(text) && !uses.some(isMeat);
  const isBrineFood = /sugar|honey|salt|vinegar/.test(use.food.id);
  if (!isPickle || !isBrineFood || !/\bjars?\b|банк/.test(text)) return null;
  const pickleGrams = sumBy(uses, ({ aisle, grams }) => (aisle === 'produce' ? grams : 0));
  const share = pickleGrams / sumBy(uses, ({ grams }) => grams);
  return share > 0 ? { reason: 'marinade', share } : null;
};

const inferPoachingPart: EatenPartRule = (use, { sentences, uses }) => {
  // The syrup of canned fruit is no ingredient of the recipe.
  if (uses.some(({ aisle }) => aisle === 'canned')) return null;
  const index = sentences.findIndex((sentence) => POACHING_LIQUID_DISCARDING.test(sentence));
  const isDissolved = use.aisle !== 'produce' && (use.sentenceIndexes.at(-1) ?? Infinity) <= index;
  return isDissolved ? { reason: 'marinade', share: SHARES.drainedMarinade } : null;
};

const inferSoakingPart: EatenPartRule = (use, method) => {
  const { sentences, text } = method;
  if (BRINE_LABEL.test(use.label)) return { reason: 'marinade', share: SHARES.brine };
  if (MARINADE_REUSE.test(text)) return null;
  const isLabelled = MARINADE_LABEL.test(use.label);
  const soakingIndex = findSoakingIndex(method);
  if (!isLabelled && (use.sentenceIndexes.at(-1) ?? Infinity) > soakingIndex) return null;
  if (!isLabelled && (SAUCE.test(use.label) || hasSentence(use, method, SAUCE))) return null;
  const isRinsed =
    soakingIndex >= 0 &&
    RINSING.test(sentences[soakingIndex + 1] ?? '') &&
    !method.plantSentenceIndexes.has(soakingIndex + 1);
  // On a grill the marinade drips off as if it had been discarded.
  if (!isRinsed && !LIQUID_DISCARDING.test(text) && !GRILLING.test(text))
    return isLabelled ? { reason: 'marinade', share: SHARES.marinade } : null;
  const isBrine = isRinsed || (!isLabelled && /brine|рассол/.test(text));
  return { reason: 'marinade', share: isBrine ? SHARES.brine : SHARES.drainedMarinade };
};

/** Applies to a marinade, a brine or a poaching liquid. */
export const inferMarinadePart: EatenPartRule = (use, method) =>
  isMainFood(use)
    ? null
    : (inferPickledPart(use, method) ??
      inferPoachingPart(use, method) ??
      inferSoakingPart(use, method));
