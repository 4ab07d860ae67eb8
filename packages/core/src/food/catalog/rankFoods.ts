import type { Language } from '../../platform/common/language';
import type { CatalogHeader } from './catalogFile';
import { matchPhrases, type PhraseMatches } from './matchPhrases';
import { MATCH_QUALITY, matchWords, matchWordsWithTypos } from './matchWords';
import { listQueryVariants } from './queryVariants';
import { PHRASE_FLAGS } from './searchIndex';
import { isStopWord, tokenizeText } from './tokenizer';

const MAX_QUERY_LENGTH = 200;
const MAX_TOKEN_COUNT = 24;
/** This many tokens do not match one USDA name by accident, so they are taken as spelled. */
const MIN_TRUSTED_TOKEN_COUNT = 3;

/** Added to the mean match quality of the query tokens (0-100). */
const SCORE_WEIGHTS = {
  /** Multiplied by the share of the phrase's words that the query matches. */
  coverage: 24,
  wholeName: 16,
  /** Halved unless the query starts the food's name or equals a synonym. */
  staple: 14,
  leadingWord: 6,
  primaryName: 3,
  interfaceLanguage: 2,
  /** Multiplied by log2(1 + usage count). */
  usage: 16,
  maxUsage: 90,
  /** The user cannot see why such a food is listed: "ban" of "banger" for sausage. */
  partOfSynonym: -14,
  branded: -16,
  reference: -45,
  unmatchedTokens: -45,
};

interface RankingOptions {
  language: Language;
  limit: number;
  usageCountsByFoodIndex: ReadonlyMap<number, number>;
  /** The food that the meal parser reads in the query; only history outranks it. */
  namedFoodIndex: number | undefined;
}

interface FoodScores {
  scoresByFoodIndex: Map<number, number>;
  /** The highest score without the usage bonus. */
  maxNameScore: number;
  /** True when an everyday food, dish or branded food matches every token. */
  hasCuratedMatch: boolean;
  hasReferenceMatch: boolean;
}

function computeUsageBonus(usageCount: number): number {
  return Math.min(SCORE_WEIGHTS.maxUsage, SCORE_WEIGHTS.usage * Math.log2(1 + usageCount));
}

function scoreFoods(
  { index, stapleCount, curatedCount, firstReferenceIndex }: CatalogHeader,
  matches: PhraseMatches,
  tokenCount: number,
  { language, limit, usageCountsByFoodIndex }: RankingOptions,
): FoodScores {
  const scoresByFoodIndex = new Map<number, number>();
  const languageFlag = language === 'ru' ? PHRASE_FLAGS.russian : 0;
  let hasCuratedMatch = false;
  let maxNameScore = 0;

  function scorePhrase(phraseIndex: number, foodIndex: number): void {
    const matchedCount = matches.matchedTokenCounts[phraseIndex] ?? 0;
    const coverage = Math.min(1, matchedCount / (index.phraseWordCounts[phraseIndex] ?? 1));
    const qualitySum = matches.qualitySums[phraseIndex] ?? 0;
    const isWholeName = coverage === 1 && qualitySum >= matchedCount * MATCH_QUALITY.inflected;
    const isPartial = matchedCount < tokenCount;
    // A query with extra words ("organic banana") finds only the names that it contains in full.
    if (isPartial && !isWholeName) return;

    const flags = index.phraseFlags[phraseIndex] ?? 0;
    const isSynonym = (flags & PHRASE_FLAGS.synonym) !== 0;
    const isLeading = !isPartial && matches.leadingMatches[phraseIndex] === 1;
    const usageCount = usageCountsByFoodIndex.get(foodIndex);
    let score = qualitySum / tokenCount + SCORE_WEIGHTS.coverage * coverage;
    if (isPartial) score += SCORE_WEIGHTS.unmatchedTokens;
    if (isWholeName) score += SCORE_WEIGHTS.wholeName;
    if (foodIndex < stapleCount)
      score += SCORE_WEIGHTS.staple / (isWholeName || (isLeading && !isSynonym) ? 1 : 2);
    if (foodIndex >= curatedCount && foodIndex < firstReferenceIndex)
      score += SCORE_WEIGHTS.branded;
    if (foodIndex >= firstReferenceIndex) score += SCORE_WEIGHTS.reference;
    else if (!isPartial) hasCuratedMatch = true;
    if (isLeading) score += SCORE_WEIGHTS.leadingWord;
    if (!isSynonym) score += SCORE_WEIGHTS.primaryName;
    else if (isPartial || !isWholeName) score += SCORE_WEIGHTS.partOfSynonym;
    if ((flags & PHRASE_FLAGS.russian) === languageFlag) score += SCORE_WEIGHTS.interfaceLanguage;
    if (score > maxNameScore) maxNameScore = score;
    // History only reorders good matches: not "chicken egg" or "salad without chicken" for
    // "chicken", nor "apple" for "apple pie".
    const isIndirect = isSynonym || (!isLeading && (flags & PHRASE_FLAGS.negation) !== 0);
    if (usageCount && !isPartial && (!isIndirect || coverage === 1))
      score += computeUsageBonus(usageCount);
    if (score > (scoresByFoodIndex.get(foodIndex) ?? -Infinity))
      scoresByFoodIndex.set(foodIndex, score);
  }

  const deferredPhraseIndexes: number[] = [];
  matches.phraseIndexes.forEach((phraseIndex) => {
    const foodIndex = index.phraseFoodIndexes[phraseIndex] ?? 0;
    if (foodIndex < firstReferenceIndex || usageCountsByFoodIndex.has(foodIndex))
      scorePhrase(phraseIndex, foodIndex);
    else if (matches.matchedTokenCounts[phraseIndex] === tokenCount)
      deferredPhraseIndexes.push(phraseIndex);
  });
  // Reference foods that the user never logged only fill the remaining positions.
  if (!hasCuratedMatch || scoresByFoodIndex.size < limit) {
    for (const phraseIndex of deferredPhraseIndexes)
      scorePhrase(phraseIndex, index.phraseFoodIndexes[phraseIndex] ?? 0);
  }
  return {
    scoresByFoodIndex,
    maxNameScore,
    hasCuratedMatch,
    hasReferenceMatch: deferredPhraseIndexes.length > 0,
  };
}

function tokenizeQuery(query: string): string[] {
  const words = [...new Set(tokenizeText(query))];
  const contentWords = words.filter((word) => !isStopWord(word));
  // A lone stop word is the start of a name: "со" of "сок".
  return (contentWords.length > 0 ? contentWords : words).slice(0, MAX_TOKEN_COUNT);
}

function scoreQuery(
  header: CatalogHeader,
  query: string,
  matchToken: typeof matchWords,
  options: RankingOptions,
): FoodScores {
  const matchesByToken = tokenizeQuery(query).map((token) => matchToken(header.index, token));
  return scoreFoods(
    header,
    matchPhrases(header.index, matchesByToken),
    matchesByToken.length,
    options,
  );
}

function selectTopFoods(scoresByFoodIndex: ReadonlyMap<number, number>, limit: number): number[] {
  // The typed array sorts natively, so the comparator below sees only the best foods.
  const scores = Float64Array.from(scoresByFoodIndex.values()).sort();
  const minScore = scores[scores.length - limit] ?? -Infinity;
  const candidates: { foodIndex: number; score: number }[] = [];
  scoresByFoodIndex.forEach((score, foodIndex) => {
    if (score >= minScore) candidates.push({ foodIndex, score });
  });
  return candidates
    .sort((first, second) => second.score - first.score || first.foodIndex - second.foodIndex)
    .slice(0, limit)
    .map(({ foodIndex }) => foodIndex);
}

/** Tries the query as typed, then its variants, then with typos allowed. */
function scoreBestInterpretation(
  header: CatalogHeader,
  query: string,
  options: RankingOptions,
): FoodScores {
  const result = scoreQuery(header, query, matchWords, options);
  const isTrusted =
    result.hasReferenceMatch && tokenizeQuery(query).length >= MIN_TRUSTED_TOKEN_COUNT;
  if (result.hasCuratedMatch || isTrusted) return result;
  for (const variant of listQueryVariants(header.index, query)) {
    const variantResult = scoreQuery(header, variant, matchWords, options);
    if (variantResult.hasCuratedMatch) return variantResult;
  }
  return scoreQuery(header, query, matchWordsWithTypos, options);
}

/** Returns the indexes of the foods that match `query`, best first. */
export function rankFoods(header: CatalogHeader, query: string, options: RankingOptions): number[] {
  const result = scoreBestInterpretation(header, query.slice(0, MAX_QUERY_LENGTH), options);
  const scores = result.scoresByFoodIndex;
  const { namedFoodIndex, usageCountsByFoodIndex } = options;
  if (namedFoodIndex !== undefined)
    scores.set(
      namedFoodIndex,
      result.maxNameScore + 1 + computeUsageBonus(usageCountsByFoodIndex.get(namedFoodIndex) ?? 0),
    );
  return selectTopFoods(scores, options.limit);
}
