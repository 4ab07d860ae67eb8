import { readDimension } from '../measures/readUnit';
import type { MeasureUnit } from '../measureUnits';
import { createTermLookup } from '../text/terms';
import type { Word } from '../vocabulary/wordClasses';

const INCHES_PER_FOOT = 12;

/** An item of `inches` is `quantity` of `unit`. Round foods grow with the square of the diameter. */
interface ReferenceSize {
  inches: number;
  quantity: number;
  unit: MeasureUnit;
  exponent: 1 | 2;
}

/** From the household portions of USDA SR24. */
const REFERENCE_SIZES = {
  tortilla: { inches: 10, quantity: 72, unit: 'g', exponent: 2 },
  pita: { inches: 6.5, quantity: 60, unit: 'g', exponent: 2 },
  pancake: { inches: 6, quantity: 77, unit: 'g', exponent: 2 },
  waffle: { inches: 7, quantity: 75, unit: 'g', exponent: 2 },
  pizza: { inches: 14, quantity: 8, unit: 'slice', exponent: 2 },
  sub: { inches: 6, quantity: 1, unit: 'piece', exponent: 1 },
  banana: { inches: 7.5, quantity: 118, unit: 'g', exponent: 1 },
} satisfies Record<string, ReferenceSize>;

const findShape = createTermLookup<keyof typeof REFERENCE_SIZES>({
  tortilla: 'tortilla тортилья',
  pita: 'pita pitta пита',
  pancake: 'pancake hotcake панкейк',
  waffle: 'waffle',
  pizza: 'pizza пицца',
  sub: 'sub hoagie sandwich cheesesteak dog саб сэндвич',
  banana: 'banana банан',
});

/** Replaces each length, such as "10-inch" or "30 см", by one word whose text is its inches. */
export function mergeLengths(words: readonly Word[]): Word[] {
  const mergedWords: Word[] = [];
  for (let index = 0; index < words.length;) {
    const word = words[index] as Word;
    const length =
      word.term === 'footlong'
        ? { inches: INCHES_PER_FOOT, endIndex: index + 1 }
        : readDimension(words, index);
    index = length?.endIndex ?? index + 1;
    const end = words[index - 1]?.end ?? word.end;
    const text = `${length?.inches}"`;
    mergedWords.push(
      length ? { ...word, kind: 'length', wordClass: 'neutral', text, term: text, end } : word,
    );
  }
  return mergedWords;
}

/** Converts the length in `words` to the amount of one item, if `head` has a known shape. */
export function convertLength(
  words: readonly Word[],
  head: string,
): Pick<ReferenceSize, 'quantity' | 'unit'> | null {
  const length = words.find(({ kind }) => kind === 'length');
  const shape = findShape(head);
  if (!length || !shape) return null;
  const { inches, quantity, unit, exponent } = REFERENCE_SIZES[shape];
  return { quantity: quantity * (parseFloat(length.text) / inches) ** exponent, unit };
}
