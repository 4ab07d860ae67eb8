import { splitWordList } from '../text/terms';
import words from './words.json';

/** Compared by spelling, because stems would collide with foods ("перед" and "перец"). */
const FILLER_WORDS = new Set(words.filler.flatMap(splitWordList));

/** Endings of English participles and adverbs, and of Russian past-tense verbs. */
const PROSE_ENDING = /[a-z]{3}(ed|ing|ly)$|[а-я]{2}[аеиыя]л(а|и|ся|ась|ись)?$/;

/** True for a word of the prose around foods, which says nothing about them. */
export function isFillerWord(word: string): boolean {
  return FILLER_WORDS.has(word);
}

export function hasProseEnding(word: string): boolean {
  return PROSE_ENDING.test(word);
}

const SUBJECT_OR_MEAL =
  /^(breakfast|brunch|lunch|dinner|supper|snack|dessert|i|im|ive|we|(завтрак|обед|ужин|полдник|перекус)(а|ом)?|десерт|первое|второе|третье|гарнир|ночь|я|мы)$/;
const EATING_VERB =
  /^(had|ate|eaten|drank|((съ|по)?е|(вы|по)?пи|взя|(пере|за)куси|заказа|(с|по)?куша|слопа|сожра|умя)л[аи]?)$/;

export function isEatingVerb(word: string): boolean {
  return EATING_VERB.test(word);
}

/** True for a word that starts a new statement: "instead of lunch", "at work I had". */
export function isSubjectOrMeal(word: string): boolean {
  return SUBJECT_OR_MEAL.test(word);
}
