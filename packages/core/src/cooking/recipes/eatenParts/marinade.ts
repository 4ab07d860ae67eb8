import { isMeat, type EatenPartRule, type IngredientUse } from './ingredientUse';

const SHARES = { brine: 0.1, drainedMarinade: 0.25, marinade: 0.5 };
const MIN_MAIN_FOOD_GRAMS = 150;
const MIN_MAIN_FOOD_PROTEIN_GRAMS = 7;

const GRILLING = /\bgrill|barbecue|skewer|грил|мангал|шампур/;
const BRINE_LABEL = /^[^|]*(brine|pickling|рассол).*\||for (the )?brin|для (рассол|засол)/;
const MARINADE_LABEL = /^[^|]*(marinade|маринад).*\||for (the )?marina|для марин/;
const SOAKING =
  /marinat|(to|and|it) marinade|soak the (chicken|livers?|fish|meat)|\bbrin(e|ing)\b|марину|маринов|рассол/;
const LIQUID_DISCARDING =
  /(discard|drain|(shake|scrape|wipe|pour)\w* off|(remove|lift|take)\w* .{0,40}(from|out of)).{0,30}(marinade|brine)|excess (marinade|buttermilk|(to )?drip)|soak the (chicken|livers?|fish|meat)[^]{0,200}\bdrain|из (маринада|рассола)|сл(ей|ить|ива)[а-я]* (маринад|рассол)|(маринад|рассол) сл[еи]/;
const MARINADE_REUSE =
  /reserv\w+ (the )?marinade|(\badd|pour in|boil|simmer|baste|brush|along with|together with).{0,40}marinade|(вместе с|оставш[а-я]+|пол[еи][йвт][а-я]*) маринад/;

/** True for what is marinated, as opposed to the marinade. */
function isMainFood(use: IngredientUse): boolean {
  const isSolid =
    use.aisle === 'produce' ||
    (use.aisle !== 'condiments' && (use.food.per100g.protein ?? 0) >= MIN_MAIN_FOOD_PROTEIN_GRAMS);
  return isMeat(use) || (isSolid && use.grams >= MIN_MAIN_FOOD_GRAMS);
}

export const inferMarinadePart: EatenPartRule = (use, { sentences, text }) => {
  if (isMainFood(use)) return null;
  if (BRINE_LABEL.test(use.label)) return { reason: 'marinade', share: SHARES.brine };
  const isLabelled = MARINADE_LABEL.test(use.label);
  if (!(isLabelled || SOAKING.test(text)) || MARINADE_REUSE.test(text)) return null;
  const soakingIndex = sentences.findIndex((sentence) => SOAKING.test(sentence));
  if (!isLabelled && (use.sentenceIndexes.at(-1) ?? Infinity) > soakingIndex) return null;
  // On a grill the marinade drips off as if it had been discarded.
  if (!LIQUID_DISCARDING.test(text) && !GRILLING.test(text))
    return isLabelled ? { reason: 'marinade', share: SHARES.marinade } : null;
  const isBrine = !isLabelled && /brine|рассол/.test(text);
  return { reason: 'marinade', share: isBrine ? SHARES.brine : SHARES.drainedMarinade };
};
