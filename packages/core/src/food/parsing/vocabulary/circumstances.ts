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
