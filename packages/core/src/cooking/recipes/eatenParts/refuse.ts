import type { Aisle } from '../../../food/catalog/catalogTypes';
import {
  hasSentence,
  isMeat,
  isSkinDiscarded,
  type EatenPartRule,
  type IngredientUse,
  type RecipeMethod,
} from './ingredientUse';

interface RefuseRule {
  aisle: Aisle;
  pattern: RegExp;
  percent: number;
}

const STATED_MASS =
  /[\d¼-¾⅐-⅞][ -]?(k?g|grams?|kilo[a-z]*|oz|ounces?|lbs?|pounds?|к?гр?|грамм[а-я]*|кило[а-я]*)(?![a-zа-я])/;
const TRIMMED_FORM =
  /boneless|boned|butterflied leg|fill?ets?\b|\bmeat\b|ground|mince|shredded|diced|\bshelled|shucked|\bpeeled|canned|\b(can|tin|jar)s?\b|hearts|smoked (mussel|oyster)|без кост|филе|фарш|мякот|мясо [мк]|(?<!не)очищен|консерв/;

/**
 * The first matching rule applies. Percentages are the refuse of the SR28 food whose NDB number
 * follows. SR28 gives none for most fish and shellfish, which have typical kitchen yields.
 */
const REFUSE_RULES: readonly RefuseRule[] = [
  { aisle: 'meat', pattern: /\bwing|крыл/, percent: 38 }, // 05100
  { aisle: 'meat', pattern: /drumstick|голен|кур[а-я]+ ножк|ножки кур/, percent: 33 }, // 05066
  { aisle: 'meat', pattern: /shank|oxtail|hock|голяшк|рульк|хвост/, percent: 34 }, // 13227
  { aisle: 'meat', pattern: /short ?ribs|rack of lamb/, percent: 27 }, // 13147, 17029
  {
    aisle: 'meat',
    pattern: /leg of lamb|lamb leg(?! steak)|баранья нога|нога (баран|ягн)/,
    percent: 21,
  }, // 17011
  { aisle: 'meat', pattern: /chicken backs|спинк/, percent: 44 }, // 05048
  { aisle: 'meat', pattern: /ribs\b|р[её]б[её]?р/, percent: 30 }, // 10088
  { aisle: 'meat', pattern: /^(?!.*thigh)(?=.*(breast|грудк)).*(bone|на кост)/, percent: 20 }, // 05057
  { aisle: 'meat', pattern: /(chicken|duck|turkey) legs?|окороч|б[её]д[её]?р/, percent: 27 }, // 05075
  { aisle: 'meat', pattern: /^(?=.*thigh).*bone/, percent: 27 }, // 05075
  { aisle: 'meat', pattern: /whole duck(?! breast)|утк[аи]/, percent: 28 }, // 05139
  { aisle: 'meat', pattern: /whole goose|гус[ья]/, percent: 19 }, // 05146
  { aisle: 'meat', pattern: /whole turkey(?! breast)|тушка индейки/, percent: 29 }, // 05165
  {
    aisle: 'meat',
    pattern:
      /(whole|roasting|fryer) chicken(?! breast)|^(1|one) (\(.*\) )?chicken(?! [a-z])|chicken.*bone|bone.*chicken|тушк|целая кур|кур[а-я]+ целая/,
    percent: 32,
  }, // 05006
  {
    aisle: 'meat',
    pattern: /bone[ -]in|on the bone|t-bone|porterhouse|на кост|с кост/,
    percent: 25,
  }, // 10036, 10070
  { aisle: 'seafood', pattern: /mussel|миди.*(раковин|ракуш|створк)/, percent: 65 },
  { aisle: 'seafood', pattern: /clams|oysters|cockles|устриц|вонголе/, percent: 82 },
  {
    aisle: 'seafood',
    pattern: /(whole|live) (crab|lobster|crawfish)|рак(и|ов)(?!ин)/,
    percent: 75,
  },
  { aisle: 'seafood', pattern: /crab (legs|claws)|lobster tails?|клешн/, percent: 45 },
  {
    aisle: 'seafood',
    pattern:
      /heads?[ -]on.*(shrimp|prawn)|(shrimp|prawn).*heads?[ -]on|whole (\w+ ){0,2}prawn|креветк.* с голов/,
    percent: 45,
  },
  {
    aisle: 'seafood',
    pattern: /shells?[ -]on|in (the |their )?shell|unpeeled|панцир|неочищ/,
    percent: 13,
  }, // 15270
  {
    aisle: 'seafood',
    pattern: /^(?!.*(squid|shrimp|prawn|octopus|кальмар)).*(whole|цел(ая|ый|иком))/,
    percent: 53,
  }, // 15274
  // Russian recipes weigh these fish whole unless they name a fillet or a steak.
  {
    aisle: 'seafood',
    pattern: /^(?!.*(стейк|икр|банк)).*(карп|карас|щук|судак|скумбри|дорад|сибас|тушк)/,
    percent: 45,
  },
  { aisle: 'produce', pattern: /artichokes?\b(?<!jerusalem artichokes?)|артишок/, percent: 60 }, // 11007
  { aisle: 'produce', pattern: /in (the |their )?pods?|unshelled|в стручках/, percent: 62 }, // 11304
  { aisle: 'produce', pattern: /on the cob|в початках/, percent: 45 }, // 11167, without the husk
  { aisle: 'produce', pattern: /whole (watermelon|cantaloupe|pineapple)/, percent: 49 }, // 09326, 09181, 09266
  { aisle: 'snacks', pattern: /in[ -](the |their )?shell|unshelled|в скорлупе/, percent: 47 }, // 12151
];

/** SR28's refuse of produce that is weighed whole and then pared, by food id, to within 2 points. */
const PARING_PERCENTS: readonly (readonly [RegExp, number])[] = [
  [/^(apple|green-apple|pear|(red-|sweet-)?onion|carrot)$/, 10],
  [/^(parsnip|celeriac|butternut-squash)/, 15],
  [/^(potato-raw|russet-potato|avocado|orange|mandarin)$/, 25],
  [/^(sweet-potato-raw|mango|pumpkin)$/, 29],
  [/^beet-raw$/, 33],
  [/^banana$/, 36],
];
/** In "1 kg potatoes, peeled" the mass precedes the peeling; in "1 kg peeled potatoes" it follows it. */
const PARING_NOTE = /[a-z]{3}\W*[,(].*\b(peeled|cored)\b/;
const NET_MASS =
  /\b(peeled|diced|cubed|chopped|sliced|grated|mashed|frozen|flesh|net)\b|(?<!не)очищен|мякот|т[её]рт|чист[а-я]+ вес/;
const NET_NOTE = /(after|once|when) (peel|prep)|(peeled|prepared) weight/;
const PARING_STEP =
  /(?<!(lemon|lime|orange|citrus|candied|mixed) )\bpeel\b|(по|о)чист(и|ь)|чистим|очища/;
const SOUP_BONES =
  /(?<!no |pin |and )\bbones(?! removed)|carcass|суповой набор|набор для (супа|бульона)|кост(и|ей)(?![а-я])/;
/** What follows the name of a cut, where "bones" describes it: "salmon, bones picked out". */
const CUT_NOTE = /\([^()]*\)|(,(?!\d)| (with|without|без|на|с) ).*/g;
const SOUP_BONE_SHARE = 0.1;
/** What remains of boned poultry without its skin (05006, 05011); `inferRenderedPart` removes the fat. */
const SKINNED_SHARE = 0.8;

/** From these masses, a line that names only the animal or the fruit means all of it. */
const WHOLE_FOOD_GRAMS: Partial<Record<string, number>> = {
  'chicken-whole-raw': 1200,
  'duck-raw': 1500,
  'goose-raw': 2500,
  'turkey-raw': 3000,
  watermelon: 1300,
  cantaloupe: 1000,
  pineapple: 1000,
};

function findParingPercent(use: IngredientUse, text: string, method: RecipeMethod): number {
  const isPared = PARING_NOTE.test(text)
    ? !NET_NOTE.test(text)
    : !NET_MASS.test(text) && hasSentence(use, method, PARING_STEP);
  return (isPared && PARING_PERCENTS.find(([pattern]) => pattern.test(use.food.id))?.[1]) || 0;
}

/** Returns the words for a form that the mass or the steps imply, and that `REFUSE_RULES` match. */
function describeImpliedForm(use: IngredientUse, text: string, method: RecipeMethod): string {
  const { food, grams, aisle } = use;
  const isCutFruit = aisle === 'produce' && NET_MASS.test(text);
  if (grams >= (WHOLE_FOOD_GRAMS[food.id] ?? Infinity) && !isCutFruit) return `whole ${food.id}`;
  return food.id.startsWith('shrimp') && hasSentence(use, method, PARING_STEP) ? 'unpeeled' : '';
}

/** Returns `use.grams` without the refuse of a stated mass. Masses per piece already exclude it. */
export function computeEdibleGrams(use: IngredientUse, method: RecipeMethod): number {
  // An alternative, as in "chicken breast (or drumsticks)", is not what was matched.
  const [text = ''] = use.line.toLowerCase().split(/\(or |, or |\(или /);
  if (!STATED_MASS.test(text)) return use.grams;
  const cut = `${text} ${describeImpliedForm(use, text, method)}`;
  const rule = TRIMMED_FORM.test(text)
    ? undefined
    : REFUSE_RULES.find(({ aisle, pattern }) => aisle === use.aisle && pattern.test(cut));
  const grams = use.grams * (1 - (rule?.percent ?? findParingPercent(use, text, method)) / 100);
  return rule && isSkinDiscarded(use, method) ? grams * SKINNED_SHARE : grams;
}

export const inferEdiblePart: EatenPartRule = (use, method) => ({
  reason: 'refuse',
  share:
    isMeat(use) && SOUP_BONES.test(use.line.toLowerCase().replace(CUT_NOTE, ''))
      ? SOUP_BONE_SHARE
      : computeEdibleGrams(use, method) / use.grams,
});
