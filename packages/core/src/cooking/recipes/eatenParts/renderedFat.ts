import {
  findActionIndex,
  hasSentence,
  isSkinDiscarded,
  type EatenPartRule,
  type IngredientUse,
  type RecipeMethod,
} from './ingredientUse';

const FAT_RETENTION = { skinned: 0.25, bacon: 0.4, meat: 0.6 };
const MIN_RENDERING_FAT_GRAMS = 12;
const MIN_ROAST_GRAMS = 900;

const FAT_DISCARDING =
  /\b(drain|discard|skim|trim|(pour|spoon|tip)\w* (off|out))\w*\b[^,\n]{0,35}\b(fat|grease|drippings)\b|(remove|removing) (\w+ ){0,2}(fat|grease)\b|(bacon|beef|sausage)[^\n]{0,60}(\bdrain(?! the)|towel[ -]lined)|(сл(ей|ить|ива)|срез|среж|удал)[а-я]* ([а-я]+ )?жир|жир сл[еи]/;
const FAT_REUSE = /(leav\w+|keep\w*|reserv\w+|in) (the |all the )?(\w+ )?(drippings|grease|fat)\b/;
const TRIMMED_LABEL = /\bdrained\b|trimmed of|well[ -]trimmed|fat (trimmed|removed)|без жира/;
const BROWNING = /\bbrown|no longer pink|\bcook|crumbl/;
/** Without an object, the verb refers to the food in the pan. */
const BARE_DRAINING = /\bdrain(?= ?[.;,]| (well|if|any|off|and (set|return|add|stir))\b|$)/;
const BACON_REMOVAL =
  /\b(remove|transfer|crumble)\w* (the )?(cooked |crispy? )?bacon|bacon[^\n]{0,60}\b(set aside|remove|transfer)|paper[ -]towel|kitchen (paper|towel)|салфет|бумажн/;
const PAN_COOKING =
  /\b(fry|cook|saut|brown|add|lay|render|heat|stir)|skillet|\bpan\b|\bpot\b|жар|добав/;
const CUTTING = /\b(cut|dice|chop)\b|ре[зж]/;
const OPEN_RACK_COOKING =
  /\b(on|onto|to) (the|a|your) (\w+ )?(grill|barbecue)\b(?! sauce)|\bsmoker\b|roasting rack|на (грил|мангал|угл[яи])/;
const ROASTING = /\broast|\bbake|\boven\b|запек|запеч|духовк/;
const BOILED_FOOD = /boil|in (the )?water|dumpling|pasta|noodle|spaghetti|macaroni|potato/;
const GROUND_MEAT_ID = /ground|sausage/;
const WHOLE_BIRD_ID = /^(chicken-whole|duck|goose)\b/;
const SHREDDING = /\bshred\b|\bpull(ed)? (the \w+ |it )?apart|на волокна/;

/** Lists each sentence that names `use`, and the one after it. */
function listUseSentences({ sentenceIndexes }: IngredientUse, method: RecipeMethod): string[] {
  return sentenceIndexes.map((index) => method.sentences.slice(index, index + 2).join('\n'));
}

function isFatDiscarded(use: IngredientUse, method: RecipeMethod): boolean {
  const browningTexts = [
    ...listUseSentences(use, method),
    ...method.sentences.filter((sentence) => /\bmeat\b|no longer pink/.test(sentence)),
  ];
  return (
    TRIMMED_LABEL.test(use.label) ||
    FAT_DISCARDING.test(method.text) ||
    (GROUND_MEAT_ID.test(use.food.id) &&
      browningTexts.some(
        (text) => BROWNING.test(text) && BARE_DRAINING.test(text) && !BOILED_FOOD.test(text),
      ))
  );
}

/** True when the method separates the melted fat from the meat without a step that discards it. */
function isFatSeparated(use: IngredientUse, method: RecipeMethod): boolean {
  const { food, grams, sentenceIndexes } = use;
  // Bacon that no step cuts or cooks in the dish is a topping, which was cooked by itself.
  if (food.id.includes('bacon'))
    return (
      BACON_REMOVAL.test(listUseSentences(use, method).join('\n')) ||
      (sentenceIndexes.length > 0 &&
        ![CUTTING, PAN_COOKING].some((pattern) => hasSentence(use, method, pattern)))
    );
  const isRoast = WHOLE_BIRD_ID.test(food.id)
    ? ROASTING.test(method.text)
    : findActionIndex(use, method, SHREDDING) >= 0;
  return (
    findActionIndex(use, method, OPEN_RACK_COOKING) >= 0 || (grams >= MIN_ROAST_GRAMS && isRoast)
  );
}

export const inferRenderedPart: EatenPartRule = (use, method) => {
  const { aisle, isRaw, food } = use;
  const isFatty = aisle === 'meat' && isRaw && (food.per100g.fat ?? 0) >= MIN_RENDERING_FAT_GRAMS;
  if (!isFatty || FAT_REUSE.test(method.text)) return null;
  if (isSkinDiscarded(use, method)) return { reason: 'rendered', share: FAT_RETENTION.skinned };
  if (!isFatDiscarded(use, method) && !isFatSeparated(use, method)) return null;
  return { reason: 'rendered', share: FAT_RETENTION[food.id.includes('bacon') ? 'bacon' : 'meat'] };
};
