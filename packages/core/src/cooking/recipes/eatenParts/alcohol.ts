import { findStepDurations } from '../durations';
import type { EatenPartRule } from './ingredientUse';

/** The share of alcohol that remains after simmering for at least `minutes`. */
const RETENTIONS = [
  { minutes: 120, share: 0.1 },
  { minutes: 60, share: 0.25 },
  { minutes: 0, share: 0.4 },
];
const MIN_ALCOHOL_GRAMS = 4;

const SIMMERING =
  /simmer|\bboil(?!ed|ing water)|\breduc(e|ed|ing)\b(?![ -](the )?(heat|speed|fat))|evaporat|stir.{0,60}absorbed|deglaz|\bbraise|\bcook\b(?! the)|(?<!for )\bbubbl(e|ing)\b|туш[иа]|потуш|томит|[иы][сп]?пар[ия]|увар|кип(ен|[яи]т)|вар(ит|ят)/;
const BOIL_AVOIDANCE =
  /(not|n['’]t|without|never) (\w+ ){0,3}boil|off (of )?the heat|from (the )?heat|не (дов|да[вй]|кипят)|с огня|\bcool|остуд|охлад/;
const ADDING = /\b(add|stir in|pour in)\b|добав|вле[йт]|вли[вт]/;
const SEPARATE_PREPARATION =
  /meanwhile|separate|another|syrup|glaze|отдельно|тем временем|сироп|крем(?![а-я]{2})/;

/** Applies to a drink that the steps simmer as they add it, or in the next sentence. */
export const inferEvaporatedPart: EatenPartRule = ({ food, grams, sentenceIndexes }, method) => {
  if (((food.per100g.alcohol ?? 0) * grams) / 100 < MIN_ALCOHOL_GRAMS) return null;
  const index = sentenceIndexes.at(-1) ?? Infinity;
  const [addition = '', ...laterSentences] = method.sentences.slice(index);
  const isSimmering = (text: string): boolean => SIMMERING.test(text) && !BOIL_AVOIDANCE.test(text);
  // In "Brew the coffee and add the brandy", the heating precedes the drink.
  const startOffset = addition.includes('deglaz') ? 0 : Math.max(0, addition.search(ADDING));
  const [nextSentence = ''] = laterSentences;
  const isSimmered =
    isSimmering(addition.slice(startOffset)) ||
    (isSimmering(nextSentence) && !SEPARATE_PREPARATION.test(nextSentence));
  if (BOIL_AVOIDANCE.test(addition) || !isSimmered) return null;
  const seconds = [addition, ...laterSentences].filter(isSimmering).flatMap(findStepDurations);
  const retention = RETENTIONS.find(({ minutes }) => Math.max(0, ...seconds) >= minutes * 60);
  return retention ? { reason: 'evaporated', share: retention.share } : null;
};
