import { createTermPredicate } from '../text/terms';

const SUBJECT_OR_MEAL =
  /^(breakfast|brunch|lunch|dinner|supper|snack|dessert|i|im|ive|we|(завтрак|обед|ужин|полдник|перекус)(а|ом)?|десерт|первое|второе|третье|гарнир|ночь|я|мы)$/;
const EATING_VERB =
  /^(had|ate|eaten|drank|(съ|по)?ел[аи]?|(вы|по)?пил[аи]?|взял[аи]?|перекусил[аи]?|заказал[аи]?)$/;

/** Places, occasions, people and cookware: nouns that say where, when or how a food was eaten. */
export const isAdverbialNoun = createTermPredicate(`
  work office desk job shift meeting class college campus gym workout training practice exercise run
  walk hike ride swim yoga game match movie film cinema tv show party wedding birthday holiday
  vacation trip picnic potluck cookout buffet cafe canteen diner pub shop market supermarket bakery
  mall park beach airport hotel house kitchen car bus train plane flight road commute bed bedtime
  couch sofa break weekend week monday tuesday wednesday thursday friday saturday sunday hurry rush
  moment moderation mom mum dad grandma grandpa parents son daughter sister brother partner
  girlfriend boyfriend stove skillet fryer airfryer toaster blender foil fridge freezer
  работа офис смена совещание учеба школа универ институт зал спортзал тренировка треня пробежка
  прогулка кино фильм телевизор праздник рождения свадьба корпоратив вечеринка отпуск пикник дача
  гости кафе кафешка кофейня столовка ресторан буфет магазин рынок парк улица кухня машина поезд
  самолет дорога пути ходу бегу сон сном сна перерыв выходные понедельник вторник среда четверг
  пятница суббота воскресенье мама папа бабушка родители ребенок сын дочка сестра подруга
  духовка сковорода сковородка мультиварка микроволновка аэрогриль мангал костер фольга рукав`);

export function isEatingVerb(word: string): boolean {
  return EATING_VERB.test(word);
}

/** True for a word that starts a new statement: "instead of lunch", "at work I had". */
export function isSubjectOrMeal(word: string): boolean {
  return SUBJECT_OR_MEAL.test(word);
}
