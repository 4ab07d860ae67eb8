import type { Aisle } from '../../food/catalog/catalogTypes';
import { sumBy } from '../../platform/common/numbers';
import type { EatenPart, RecipeFood } from './recipe';
import { findRefuseShare } from './refuse';

/** A matched ingredient with a mass, and where the steps use it. */
export interface IngredientUse {
  line: string;
  /** The section and the line, in lower case. */
  label: string;
  food: RecipeFood;
  aisle: Aisle | undefined;
  isRaw: boolean;
  grams: number;
  /** Indexes into `RecipeMethod.sentences`, ascending. */
  sentenceIndexes: number[];
}

export interface RecipeMethod {
  uses: readonly IngredientUse[];
  /** The sentences of the steps, in lower case. */
  sentences: readonly string[];
  /** `sentences`, one per line. */
  text: string;
}

type EatenPartRule = (use: IngredientUse, method: RecipeMethod) => EatenPart | null;

/** Typical uptake, in grams per gram of the fried or coated food. */
const UPTAKE_RATIOS = { oil: 0.08, flour: 0.08, crumbs: 0.15 };
const SHARES = { brine: 0.1, drainedMarinade: 0.25, marinade: 0.5, coating: 0.5, bones: 0.1 };
const FAT_RETENTION = { bacon: 0.4, meat: 0.6 };
const MIN_RENDERING_FAT_GRAMS = 12;
const MIN_WHOLE_BIRD_GRAMS = 900;
const MIN_OIL_FAT_GRAMS = 95;
/** Less oil than this stays in the dish. */
const MIN_FRYING_GRAMS = { labelled: 60, unlabelled: 150 };
const MIN_MAIN_FOOD_GRAMS = 150;
const MIN_MAIN_FOOD_PROTEIN_GRAMS = 7;
const MIN_BOILING_WATER_GRAMS = 900;

const FRYING_LABEL = /\b(for|to) (\w+[ -])?fry|frying oil|для (об)?жар|фритюр/;
const DEEP_FRYING = /deep[ -]?(fat )?fr[yi]|фритюр|в большом количестве масла/;
const FRYING = /\bfr(y|ied|ying)\b|hot oil|oil (to|reaches|registers) \d|жар/;
const OIL_HEATING = /heat|fry|hot\b|грей|греть|гревае|кали|жар|фритюр/;
const OIL_DRAINING =
  /drain|paper[ -]towel|kitchen (paper|towel)|slotted|excess oil|wire rack|салфет|бумажн|шумовк/;
const FAT_DISCARDING =
  /\b(drain|discard|skim|trim|(pour|spoon|tip)\w* (off|out))\w*\b[^,\n]{0,35}\b(fat|grease|drippings)\b|(remove|removing) (\w+ ){0,2}(fat|grease)\b|(bacon|beef|sausage)[^\n]{0,60}(\bdrain(?! the)|towel[ -]lined)|(сл(ей|ить|ива)|срез|среж|удал)[а-я]* ([а-я]+ )?жир|жир сл[еи]/;
const FAT_REUSE = /(leav\w+|keep\w*|reserv\w+|in) (the |all the )?(\w+ )?(drippings|grease|fat)\b/;
const BACON_REMOVAL =
  /\b(remove|transfer|crumble)\w* (the )?(cooked |crispy? )?bacon|bacon[^\n]{0,60}\b(set aside|remove)/;
const OPEN_RACK_COOKING =
  /\b(on|onto|to) (the|a|your) (\w+ )?(grill|barbecue)\b|\bsmoker\b|roasting rack|на (грил|мангал|угл[яи])/;
const ROASTING = /\broast|\bbake|\boven\b|запек|запеч|духовк/;
const SKIN_DISCARDING =
  /\b(remove|discard)\w* (the )?(bones and )?skin\b|(сним|снять|удал)[а-я]* кожу/;
const POULTRY_ID = /^(chicken|duck|goose|turkey)/;
const WHOLE_BIRD_ID = /^(chicken-whole|duck|goose)\b/;
const GRILLING = /\bgrill|barbecue|skewer|грил|мангал|шампур/;
const BRINE_LABEL = /^[^|]*(brine|pickling|рассол).*\||for (the )?brin|для (рассол|засол)/;
const MARINADE_LABEL = /^[^|]*(marinade|маринад).*\||for (the )?marina|для марин/;
const SOAKING = /marinat|\bbrin(e|ing)\b|марину|маринов|рассол/;
const LIQUID_DISCARDING =
  /(discard|drain|(shake|scrape|wipe|pour)\w* off|(remove|lift|take)\w* .{0,40}(from|out of)).{0,30}(marinade|brine)|excess marinade|из (маринада|рассола)|сл(ей|ить|ива)[а-я]* (маринад|рассол)|(маринад|рассол) сл[еи]/;
const MARINADE_REUSE =
  /reserv\w+ (the )?marinade|(\badd|pour in|boil|simmer|baste|brush|along with|together with).{0,40}marinade|(вместе с|оставш[а-я]+|пол[еи][йвт][а-я]*) маринад/;
const COATING_LABEL =
  /\b(for|to) (the )?(dredg|coat|bread(ing)?\b|dust|roll(ing)?\b)|^[^|]*(dredg|breading).*\||панировк|обвал|подпыл/;
const DREDGING =
  /dredge|shak\w+ off|(coat|dip|roll|press)\w* .{0,40}\bin(to)?\b|обвал|панир(уй|ова|уе)/;
const FLOUR_REUSE = /dough|batter|gravy|roux|(remaining|reserved) flour|тест[оа]|кляр|фарш/;
const WATER_LABEL =
  /\b(for|to) (the )?(boil|soak|blanch|steam|poach|cook|pasta)|pasta water|(ice|water) bath|для (варки|замачив)/;
const WATER_DRAINING = /\bdrain\b|colander|сл(ей|ить|ива)|дуршлаг|отки[нд]/;

function getEdibleGrams({ line, aisle, grams }: IngredientUse): number {
  return grams * (1 - findRefuseShare(line, aisle));
}

function isMeat({ aisle }: IngredientUse): boolean {
  return aisle === 'meat' || aisle === 'seafood';
}

function isOil({ food }: IngredientUse): boolean {
  return (food.per100g.fat ?? 0) >= MIN_OIL_FAT_GRAMS;
}

/** True for what is marinated, as opposed to the marinade. */
function isMainFood(use: IngredientUse): boolean {
  const isSolid =
    use.aisle === 'produce' ||
    (use.aisle !== 'condiments' && (use.food.per100g.protein ?? 0) >= MIN_MAIN_FOOD_PROTEIN_GRAMS);
  return isMeat(use) || (isSolid && use.grams >= MIN_MAIN_FOOD_GRAMS);
}

function hasSentence(use: IngredientUse, { sentences }: RecipeMethod, pattern: RegExp): boolean {
  return use.sentenceIndexes.some((index) => pattern.test(sentences[index] ?? ''));
}

function isFryingOil(use: IngredientUse, method: RecipeMethod): boolean {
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

const inferFryingPart: EatenPartRule = (use, method) => {
  if (!isOil(use) || !isFryingOil(use, method)) return null;
  const friedGrams = sumBy(method.uses, (other) =>
    isOil(other) || other.food.per100g.kcal === 0 ? 0 : getEdibleGrams(other),
  );
  return { reason: 'frying', share: (UPTAKE_RATIOS.oil * (friedGrams || use.grams)) / use.grams };
};

const inferEdiblePart: EatenPartRule = (use) =>
  isMeat(use) &&
  /(?<!with |no |pin |and )\bbones(?! removed)|carcass|(?<!на |без )кост(и|ей)(?![а-я])/.test(
    use.label,
  )
    ? { reason: 'refuse', share: SHARES.bones }
    : { reason: 'refuse', share: getEdibleGrams(use) / use.grams };

/** True when the method separates the melted fat from the meat without a step that discards it. */
function isFatSeparated(use: IngredientUse, method: RecipeMethod): boolean {
  const { food, grams } = use;
  if (food.id.includes('bacon')) return BACON_REMOVAL.test(method.text);
  const isWholeBird = WHOLE_BIRD_ID.test(food.id) && grams >= MIN_WHOLE_BIRD_GRAMS;
  return (
    OPEN_RACK_COOKING.test(method.text) ||
    (SKIN_DISCARDING.test(method.text) && POULTRY_ID.test(food.id)) ||
    (isWholeBird && ROASTING.test(method.text))
  );
}

const inferRenderedPart: EatenPartRule = (use, method) => {
  const { aisle, isRaw, food } = use;
  const isFatty = aisle === 'meat' && isRaw && (food.per100g.fat ?? 0) >= MIN_RENDERING_FAT_GRAMS;
  if (!isFatty || FAT_REUSE.test(method.text)) return null;
  if (!FAT_DISCARDING.test(method.text) && !isFatSeparated(use, method)) return null;
  return { reason: 'rendered', share: FAT_RETENTION[food.id.includes('bacon') ? 'bacon' : 'meat'] };
};

const inferMarinadePart: EatenPartRule = (use, { sentences, text }) => {
  if (isMainFood(use)) return null;
  if (BRINE_LABEL.test(use.label)) return { reason: 'marinade', share: SHARES.brine };
  const isLabelled = MARINADE_LABEL.test(use.label);
  if (!(isLabelled || SOAKING.test(text)) || MARINADE_REUSE.test(text)) return null;
  const soakingIndex = sentences.findIndex((sentence) => SOAKING.test(sentence));
  if (!isLabelled && (use.sentenceIndexes.at(-1) ?? Infinity) > soakingIndex) return null;
  if (!LIQUID_DISCARDING.test(text))
    return isLabelled || GRILLING.test(text)
      ? { reason: 'marinade', share: SHARES.marinade }
      : null;
  const isBrine = !isLabelled && /brine|рассол/.test(text);
  return { reason: 'marinade', share: isBrine ? SHARES.brine : SHARES.drainedMarinade };
};

const inferCoatingPart: EatenPartRule = (use, method) => {
  const isCrumbs = /crumbs|panko/.test(use.food.id);
  if (!isCrumbs && !/flour$|starch|cornmeal|semolina/.test(use.food.id)) return null;
  const meatGrams = sumBy(method.uses.filter(isMeat), getEdibleGrams);
  const isDredged =
    meatGrams > 0 && hasSentence(use, method, DREDGING) && !FLOUR_REUSE.test(method.text);
  if (!isDredged && !COATING_LABEL.test(use.label)) return null;
  const uptakeGrams = meatGrams * UPTAKE_RATIOS[isCrumbs ? 'crumbs' : 'flour'];
  return { reason: 'coating', share: uptakeGrams / use.grams || SHARES.coating };
};

function isBoilingWater(use: IngredientUse, { sentences }: RecipeMethod): boolean {
  if (use.food.id !== 'water') return false;
  const laterSentences = sentences.slice(use.sentenceIndexes[0]);
  return (
    (WATER_LABEL.test(use.label) && !/pasta water/.test(use.label)) ||
    (use.grams >= MIN_BOILING_WATER_GRAMS &&
      laterSentences.some((sentence) => WATER_DRAINING.test(sentence)))
  );
}

const inferDrainedPart: EatenPartRule = (use, method) => {
  if (isBoilingWater(use, method)) return { reason: 'discarded', share: 0 };
  if (!use.food.id.endsWith('salt')) return null;
  const waterIndexes = method.uses.flatMap((other) =>
    isBoilingWater(other, method) ? other.sentenceIndexes : [],
  );
  const isOnlyInWater =
    use.sentenceIndexes.length > 0 &&
    use.sentenceIndexes.every((index) => waterIndexes.includes(index));
  return isOnlyInWater || WATER_LABEL.test(use.label)
    ? { reason: 'discarded', share: SHARES.brine }
    : null;
};

const RULES = [
  inferFryingPart,
  inferEdiblePart,
  inferRenderedPart,
  inferDrainedPart,
  inferCoatingPart,
  inferMarinadePart,
];

/** Returns the part of `use` that is eaten, or null when all of it is. */
export function inferEatenPart(use: IngredientUse, method: RecipeMethod): EatenPart | null {
  for (const inferPart of RULES) {
    const part = inferPart(use, method);
    if (!part || part.share >= 1) continue;
    const fatShare = part.reason === 'refuse' && inferRenderedPart(use, method)?.share;
    return { ...part, share: Number(part.share.toPrecision(2)), ...(fatShare && { fatShare }) };
  }
  return null;
}
