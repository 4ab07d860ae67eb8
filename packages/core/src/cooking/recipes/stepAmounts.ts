import { getUnitKind } from '../../food/parsing/measureUnits';
import { findTextAmounts, type TextAmount } from './textAmounts';

const CONTEXT_LENGTH = 60;
/** Precedes the size or number of the parts: "cut into 8 pieces", "по 1 ст. л.". */
const PARTITION_PREFIX = /(?:^|[ (])(?:into|every|each with|step|mark|по|шаге?) (?:about )?$/i;
/** Here "into" precedes an ingredient: "rub the butter into 200 g flour". */
const MIXING_PREFIX =
  /\b(?:rub|stir|mix|whisk|beat|sift|dissolve)\b(?:(?! and | then )[^,.;])* into $/i;
const DISTRIBUTION_PREFIX = /(?:\beach|кажд[а-я]+) [^,.;]*$/i;
const DISTRIBUTION_SUFFIX =
  /^(?:(?! and | then )[^,.;\d])*(?:at a time|\bper\b|(?:in|into|on|onto|over|for|to|of) each|на кажд|в кажд)|^ each(?! (?:of )?[a-z]+(?:,| and))/i;
/** A spoonful of these is the size of one dumpling or cookie. */
const PORTIONED_MIXTURE = /^\.? (?:of )?(?:the )?(?:filling|batter|dough|начинки|теста)/i;
const VESSEL_SUFFIX =
  /^[ -](?:(?!(?:to|in|into|on|a|the|of) )[a-z-]+ ){0,2}(?:(?:sauce)?pans?|pots?|dish|skillet|bowl|oven|cooker|casserole|ramekins?|mou?lds?|muffin|measur\w+|scoop|ladle|capacity|balls|portions|mounds)\b/i;

const SHAPING_PREFIX =
  /\b(?:shape|form|roll|divide|make)\b[^.;]*$|(?:леп|форм|скат)[а-я]+ [^.;]*$/i;
const SHAPED_ITEM =
  /^ (?:[a-zа-яё-]+ ){0,2}(?:patties|(?:meat)?balls|burgers|котлет|шарик|сырник|тефтел)/i;

/** True for the number of items that `step` shapes, which grows while their size stays. */
export function isShapedItemCount(step: string, { start, end, unit }: TextAmount): boolean {
  return (
    getUnitKind(unit) === 'count' &&
    SHAPING_PREFIX.test(step.slice(Math.max(0, start - CONTEXT_LENGTH), start)) &&
    SHAPED_ITEM.test(step.slice(end, end + CONTEXT_LENGTH))
  );
}

/** Finds the amounts of `step` that grow with the recipe, unlike a pan's size or a dose per item. */
export function findStepAmounts(step: string): TextAmount[] {
  return findTextAmounts(step).filter((amount) => {
    if (isShapedItemCount(step, amount)) return true;
    const {
      start,
      end,
      unit,
      isNumeral,
      values: [value = 0],
    } = amount;
    const prefix = step.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    const suffix = step.slice(end, end + CONTEXT_LENGTH);
    // "Half the onions" and "1/3 of the cheese" are shares at any scale.
    const isShare = !unit && value < 1 && (!isNumeral || /^ (?:of|the) /.test(suffix));
    const isRussianPartition =
      /(?:^| )на $/i.test(prefix) && !['tbsp', 'tsp', 'g', 'ml'].includes(unit ?? '');
    return !(
      isShare ||
      isRussianPartition ||
      /объ[её]мом $/.test(prefix) ||
      (PARTITION_PREFIX.test(prefix) && !MIXING_PREFIX.test(prefix)) ||
      DISTRIBUTION_PREFIX.test(prefix) ||
      DISTRIBUTION_SUFFIX.test(suffix) ||
      (getUnitKind(unit) === 'household' && PORTIONED_MIXTURE.test(suffix)) ||
      VESSEL_SUFFIX.test(suffix)
    );
  });
}
