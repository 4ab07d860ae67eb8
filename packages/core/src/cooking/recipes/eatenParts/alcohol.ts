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
  /simmer|\bboil(?!ing water)|\breduc(e|ed|ing)\b(?![ -](the )?(heat|speed|fat))|evaporat|absorbed|deglaz|\bbraise|\bcook\b(?! the)|bubble|туш[иа]|потуш|томит|[иы][сп]?пар[ия]|увар|кип(ен|[яи]т)|вар(ит|ят)/;
const BOIL_AVOIDANCE =
  /(not|n['’]t|without|never) (\w+ ){0,3}boil|off (of )?the heat|from (the )?heat|не (дов|да[вй]|кипят)|с огня|\bcool|остуд|охлад/;

/** Applies to a drink that the steps simmer as they add it, or in the next sentence. */
export const inferEvaporatedPart: EatenPartRule = ({ food, grams, sentenceIndexes }, method) => {
  if (((food.per100g.alcohol ?? 0) * grams) / 100 < MIN_ALCOHOL_GRAMS) return null;
  const index = sentenceIndexes.at(-1) ?? Infinity;
  const [addition = '', ...laterSentences] = method.sentences.slice(index);
  const isSimmering = (text: string): boolean => SIMMERING.test(text) && !BOIL_AVOIDANCE.test(text);
  if (BOIL_AVOIDANCE.test(addition) || ![addition, laterSentences[0] ?? ''].some(isSimmering))
    return null;
  const seconds = [addition, ...laterSentences].filter(isSimmering).flatMap(findStepDurations);
  const retention = RETENTIONS.find(({ minutes }) => Math.max(0, ...seconds) >= minutes * 60);
  return retention ? { reason: 'evaporated', share: retention.share } : null;
};
