import { sumBy } from '../../../platform/common/numbers';
import { hasSentence, isMeat, type EatenPartRule } from './ingredientUse';
import { computeEdibleGrams } from './refuse';

/** Grams that stick to one gram of meat. */
const UPTAKE_RATIOS = { flour: 0.08, crumbs: 0.15 };
const DEFAULT_SHARE = 0.5;

const COATING_LABEL =
  /\b(for|to) (the )?(dredg|coat|bread(ing)?\b|dust|roll(ing)?\b)|^[^|]*(dredg|breading).*\||панировк|обвал|подпыл/;
const DREDGING =
  /dredge|shak\w+ off|(coat|dip|roll|press)\w* .{0,40}\bin(to)?\b|обвал|панир(уй|ова|уе)/;
const FLOUR_REUSE = /dough|batter|gravy|roux|(remaining|reserved) flour|тест[оа]|кляр|фарш/;

export const inferCoatingPart: EatenPartRule = (use, method) => {
  const isCrumbs = /crumbs|panko/.test(use.food.id);
  if (!isCrumbs && !/flour$|starch|cornmeal|semolina/.test(use.food.id)) return null;
  const meatGrams = sumBy(method.uses.filter(isMeat), (meat) => computeEdibleGrams(meat, method));
  const isDredged =
    meatGrams > 0 && hasSentence(use, method, DREDGING) && !FLOUR_REUSE.test(method.text);
  if (!isDredged && !COATING_LABEL.test(use.label)) return null;
  const uptakeGrams = meatGrams * UPTAKE_RATIOS[isCrumbs ? 'crumbs' : 'flour'];
  return { reason: 'coating', share: uptakeGrams / use.grams || DEFAULT_SHARE };
};
