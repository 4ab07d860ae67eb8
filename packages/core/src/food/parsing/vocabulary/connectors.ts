import { getTextAt, type Token } from '../text/tokens';

/**
 * How a phrase relates to the food before it. `and` and `comma` continue the previous relation;
 * `medium` ("in", "on") and `aside` ("for", "at") introduce words that may not be foods at all;
 * `detail` is a parenthesis that restates the food; `correction` replaces it.
 */
export type Relation =
  | 'separate'
  | 'and'
  | 'comma'
  | 'with'
  | 'detail'
  | 'madeOf'
  | 'without'
  | 'medium'
  | 'aside'
  | 'correction';

const CONNECTORS: Record<Relation, string> = {
  separate: `.|;|!|?|\n|then|plus|also|alongside|along with|together with|as well|followed by|accompanied by|accompanied with|complemented by|paired with|served with|washed|washing|afterwards|finally|didnt finish|ничего кроме|потом|затем|еще|также|плюс|а|запил|запила|запивая|вместе с`,
  and: 'and|&|+|n|but|и|да|но',
  comma: ',|)',
  with: 'with|w/|w|mixed with|sweetened with|seasoned with|flavored with|spread with|complete with|including|с|со',
  detail: '(',
  madeOf:
    'made with|made of|made from|prepared with|filled with|stuffed with|coated with|coated in|consisting of|consisted of|composed of|consists of|comprising|comprised of|containing|featuring|using|out of|up of|by blending|by mixing|by combining|that included|that includes|which included|which includes|из',
  without:
    'without|w/o|no|not|minus|hold|except|skipped|didnt|never|resisted|avoided|refused|declined|passed on|turned down|no to|threw away|gave away|отказался от|отказалась от|excluding|instead of|rather than|other than|без|кроме|не|ни|вместо',
  medium: 'in|on|over|inside|between|atop|into|onto|в|во|на|под',
  aside:
    'for|at|to|from|by|as|during|after|before|while|because|since|when|which|that|thats|making|creating|giving|providing|until|throughout|для|после|перед|у|от|за|к|ко|чтобы|пока|когда',
  correction:
    'no wait|i mean|i meant|scratch that|or rather|specifically|namely|точнее|вернее|то есть|ой нет',
};

const RELATIONS_BY_TEXT = new Map(
  (Object.entries(CONNECTORS) as [Relation, string][]).flatMap(([relation, connectors]) =>
    connectors.split('|').map((connector) => [connector, relation] as const),
  ),
);

export function isConnectorWord(word: string): boolean {
  return RELATIONS_BY_TEXT.has(word);
}

/** Reads a connector of one or two tokens at `index`. */
export function readConnector(
  tokens: readonly Token[],
  index: number,
): { relation: Relation; endIndex: number } | null {
  const text = getTextAt(tokens, index);
  // "ready-to-eat".
  if (text === 'to' && [1, 2].some((offset) => getTextAt(tokens, index - offset) === 'ready'))
    return null;
  const twoWordRelation = RELATIONS_BY_TEXT.get(`${text} ${getTextAt(tokens, index + 1)}`);
  if (twoWordRelation) return { relation: twoWordRelation, endIndex: index + 2 };
  const relation = RELATIONS_BY_TEXT.get(text);
  return relation ? { relation, endIndex: index + 1 } : null;
}
