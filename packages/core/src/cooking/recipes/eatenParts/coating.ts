import { sumBy } from '../../../platform/common/numbers';
import {
  hasSentence,
  isMeat,
  type EatenPartRule,
  type IngredientUse,
  type RecipeMethod,
} from './ingredientUse';
import { computeEdibleGrams } from './refuse';

/** Grams that stick to one gram of the coated food. */
const UPTAKE_RATIOS = { flour: 0.08, crumbs: 0.15 };
const DEFAULT_SHARE = 0.5;
const MAX_EGG_GRAMS = 65;
const MIN_COATED_VEGETABLE_GRAMS = 150;

const COATING_LABEL =
  /\b(for|to) (the )?(dredg|coat|bread(ing)?\b|dust|roll(ing)?\b|knead|work surface)|^[^|]*(dredg|breading).*\||для панировк|^[^|]*панировк.*\||обвал|подпыл|для (раскат|посыпки стол|присып)/;
const DREDGING =
  /dredge|(shak|tap)\w* off|(coat|dip|roll|press)\w* .{0,40}\bin(to)? (the )?([\w-]+ ){0,2}(flour|(bread)?crumbs|panko|(corn)?starch|cornmeal|semolina|eggs?|mixture)\b|обвал|панир(уй|ова(?!ч)|уе)/;
const DREDGING_DISH = /shallow (bowl|dish|plate|pan)|on(to)? a (large )?plate/;
const FLOUR_REUSE =
  /dough|batter|gravy|roux|(remaining|reserved) flour|тест[оа]|кляр|фарш|замес|замеш/;
const CRUMB_REUSE =
  /\b(mix|combine)\w* .{0,80}\b(beef|pork|meat|mince|turkey|salmon|crab)|в фарш|с фаршем|sprinkle|\btop\b|посып/;
const EGG_WASH_LABEL = /egg wash|(?<!and )\b(for|to) (brush|glaz)|(?<! и )для смаз/;

/** Sums the meat and fish or, without any, the vegetables that a step dredges. */
function computeCoatedGrams(method: RecipeMethod): number {
  const meats = method.uses.filter(isMeat);
  const vegetables = method.uses.filter(
    (use) =>
      use.aisle === 'produce' &&
      use.grams >= MIN_COATED_VEGETABLE_GRAMS &&
      hasSentence(use, method, DREDGING),
  );
  return sumBy(meats.length > 0 ? meats : vegetables, (use) => computeEdibleGrams(use, method));
}

function isDredgingFood(use: IngredientUse, method: RecipeMethod, isCrumbs: boolean): boolean {
  const isReused = isCrumbs ? hasSentence(use, method, CRUMB_REUSE) : FLOUR_REUSE.test(method.text);
  return (
    !isReused &&
    (hasSentence(use, method, DREDGING) ||
      (hasSentence(use, method, DREDGING_DISH) && DREDGING.test(method.text)))
  );
}

export const inferCoatingPart: EatenPartRule = (use, method) => {
  const isSingleEgg = /^egg(-white|-yolk)?$/.test(use.food.id) && use.grams <= MAX_EGG_GRAMS;
  if (isSingleEgg && EGG_WASH_LABEL.test(use.label))
    return { reason: 'coating', share: DEFAULT_SHARE };
  const isCrumbs = /crumbs|panko/.test(use.food.id);
  if (!isCrumbs && !/flour$|starch|cornmeal|semolina/.test(use.food.id)) return null;
  const coatedGrams = computeCoatedGrams(method);
  const isDredged = coatedGrams > 0 && isDredgingFood(use, method, isCrumbs);
  if (!isDredged && !COATING_LABEL.test(use.label)) return null;
  const uptakeGrams = coatedGrams * UPTAKE_RATIOS[isCrumbs ? 'crumbs' : 'flour'];
  return { reason: 'coating', share: uptakeGrams / use.grams || DEFAULT_SHARE };
};
