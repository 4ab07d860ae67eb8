/** The period of an abbreviation such as "ст. л." or "tbsp." ends no sentence. */
const SENTENCE_BOUNDARY =
  /(?<=[.!?])(?<!(?:^|[ .])(?:ст|ч|л|tb?sp|oz|lbs?|approx|e\.g)\.)\s+(?=[A-ZА-ЯЁ])/;

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY);
}
