import type { FoodNoun } from '../../catalog/vocabularyTypes';
import type { Food } from '../../foods/food';
import type { MatchConfidence } from '../parserTypes';
import type { Word } from '../vocabulary/wordClasses';

export interface FoodMatch {
  food: Food;
  /** The term of the matched name's head noun. */
  head: string;
  noun: FoodNoun;
  confidence: MatchConfidence;
  /** The phrase's content and variant words that the food's names lack. */
  unexplainedWords: Word[];
}
