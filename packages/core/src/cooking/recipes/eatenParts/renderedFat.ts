import type { EatenPartRule, IngredientUse, RecipeMethod } from './ingredientUse';

const FAT_RETENTION = { skinned: 0.25, bacon: 0.4, meat: 0.6 };
const MIN_RENDERING_FAT_GRAMS = 12;
const MIN_ROAST_GRAMS = 900;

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
const SHREDDING = /\bshred\b|\bpull(ed)? (the \w+ |it )?apart|на волокна/;

/** True when the method separates the melted fat from the meat without a step that discards it. */
function isFatSeparated({ food, grams }: IngredientUse, { text }: RecipeMethod): boolean {
  if (food.id.includes('bacon')) return BACON_REMOVAL.test(text);
  const roastPattern = WHOLE_BIRD_ID.test(food.id) ? ROASTING : SHREDDING;
  return OPEN_RACK_COOKING.test(text) || (grams >= MIN_ROAST_GRAMS && roastPattern.test(text));
}

export const inferRenderedPart: EatenPartRule = (use, method) => {
  const { aisle, isRaw, food } = use;
  const isFatty = aisle === 'meat' && isRaw && (food.per100g.fat ?? 0) >= MIN_RENDERING_FAT_GRAMS;
  if (!isFatty || FAT_REUSE.test(method.text)) return null;
  if (POULTRY_ID.test(food.id) && SKIN_DISCARDING.test(method.text))
    return { reason: 'rendered', share: FAT_RETENTION.skinned };
  if (!FAT_DISCARDING.test(method.text) && !isFatSeparated(use, method)) return null;
  return { reason: 'rendered', share: FAT_RETENTION[food.id.includes('bacon') ? 'bacon' : 'meat'] };
};
