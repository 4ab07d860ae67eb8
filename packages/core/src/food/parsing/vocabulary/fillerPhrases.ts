import { skipToken, type Token } from '../text/tokens';

/** Restaurant names and idioms whose words would otherwise be read as foods or as grammar. */
const FILLER_PHRASES = `burger king, pizza hut, taco bell, del taco, dunkin donuts, olive garden,
  red lobster, panda express, dairy queen, chick fil a, cheesecake factory, buffalo wild wings,
  waffle house, panera bread, jack in the box, in n out, five guys, shake shack, steak n shake,
  jamba juice, smoothie king, krispy kreme, white castle, cracker barrel, pizza express,
  pret a manger, whole foods, general mills, hit the spot, hits the spot, hitting the spot,
  sweet tooth, energy boost, protein boost, protein packed, sugar rush, coffee break, coffee shop,
  caffeine containing, little spice, medium crust,
  regular crust, tea time, salad bar, бургер кинг, бургер кинге, бургер кинга, вкусно и точка`
  .split(',')
  .map((phrase) => phrase.trim().split(' '));

const FIRST_WORDS = new Set(FILLER_PHRASES.map(([firstWord]) => firstWord));

/** Returns the index after the filler phrase at `index`, or `index` if there is none. */
export function skipFillerPhrase(tokens: readonly Token[], index: number): number {
  if (!FIRST_WORDS.has(tokens[index]?.text)) return index;
  for (const phrase of FILLER_PHRASES) {
    let cursor = index;
    const isMatch = phrase.every((text) => {
      cursor = skipToken(tokens, cursor, '-') + 1;
      return tokens[cursor - 1]?.text === text;
    });
    if (isMatch) return cursor;
  }
  return index;
}
