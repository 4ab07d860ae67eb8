import { getTextAt, type Token } from '../text/tokens';
import words from './words.json' with { type: 'json' };

/**
 * How a phrase relates to the food before it. `and` and `comma` continue the previous relation;
 * `medium` ("in", "on") and `aside` ("for", "at") introduce words that may not be foods at all;
 * `detail` is a parenthesis that restates the food; `correction` replaces it; `list` introduces
 * its parts; `negation` follows a food that was not eaten.
 */
export type Relation = keyof typeof words.connectors;

const RELATIONS_BY_TEXT = new Map(
  Object.entries(words.connectors).flatMap(([relation, lines]) =>
    lines.flatMap((line) => line.split('|')).map((text) => [text, relation as Relation] as const),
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
  const twoWordRelation = RELATIONS_BY_TEXT.get(`${text} ${getTextAt(tokens, index + 1)}`);
  if (twoWordRelation) return { relation: twoWordRelation, endIndex: index + 2 };
  const relation = RELATIONS_BY_TEXT.get(text);
  return relation ? { relation, endIndex: index + 1 } : null;
}
