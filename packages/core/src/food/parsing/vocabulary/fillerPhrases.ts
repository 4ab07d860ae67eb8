import { stemWord } from '../../catalog/tokenizer';
import { skipTerms, type Token } from '../text/tokens';

/** Idioms whose words would otherwise be read as foods or as grammar. */
const FILLER_PHRASES = `whole foods, hit the spot, hits the spot, hitting the spot,
  sweet tooth, energy boost, protein boost, protein packed, sugar rush, coffee break, coffee shop,
  caffeine containing, little spice, medium crust,
  regular crust, tea time, salad bar, extra shot, на заправке`
  .split(',')
  .map((phrase) => phrase.trim().split(' ').map(stemWord));

const FIRST_TERMS = new Set(FILLER_PHRASES.map(([firstTerm]) => firstTerm));

/** Returns the index after the filler phrase at `index`, or `index` if there is none. */
export function skipFillerPhrase(tokens: readonly Token[], index: number): number {
  return FIRST_TERMS.has(tokens[index]?.term)
    ? Math.max(...FILLER_PHRASES.map((terms) => skipTerms(tokens, index, terms)))
    : index;
}
