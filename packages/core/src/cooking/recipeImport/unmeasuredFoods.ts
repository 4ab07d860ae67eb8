import type { Aisle } from '../../food/catalog/catalogTypes';
import { isCatalogFood } from '../../food/parsing/foodTraits';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import type { ParserOptions } from '../../food/parsing/parserTypes';
import { isCyrillic } from '../../food/parsing/text/terms';
import { scanTokens } from '../../food/parsing/text/tokens';
import { classifyToken, isContentWord } from '../../food/parsing/vocabulary/wordClasses';
import { findMentions, includesAll, listStems, type Mention } from '../household/foodNameIndex';
import { hasCookingInstruction } from './lineFeatures';

const MAX_FOOD_COUNT = 30;
const MIN_COMPONENT_COUNT = 3;
const ASSEMBLED_FOOD_AISLES: readonly Aisle[] = ['bakery', 'snacks'];
const CLAUSE_SEPARATOR = /[,.;:!?()]/;
/** The rest of a clause that advises against foods, compares with them or offers them as substitutes. */
const REMARK =
  /(?:(?:\bdo not|\bdon['’]t|\bnever) (?:add|use|put)|\b(?:avoid|swap|substitute|more than|better than)\b|замени|(?:больше|лучше|вкуснее),? чем)[^,.;!?]*/gi;
const NEGATION_SUFFIX = /^ не (?:нуж|надо|добав|клад|использ)/;
const WORD = /[a-zà-ÿа-яё'’]+/gi;
/** Russian verbs that name what they add. */
const SEASONING_VERBS: readonly [RegExp, string][] = [
  [/(?<![а-яё])(?:по|под|при)?сол(?:ить|ите|им|ю|и(?= и по))(?![а-яё])/gi, 'соль'],
  [/(?<![а-яё])(?:по|при)?перч(?:ить|ите|им|у|и)(?![а-яё])/gi, 'перец'],
];
/** What the steps make or refer back to, which nobody buys. */
const INTERMEDIATE_PRODUCT =
  /^(?:dough|batter|sauce|filling|glaze|icing|frosting|dressing|marinade|gravy|syrup|caramel|paste|pur[eé]e|crust|crumbs?|juices?|fat|grease|drippings|skin|bones?|shells?|leaves|vegetables|veg(?:gies)?|whites?|yolks?|(?:boiling |ice )?water|ice|seasonings?|spices?|seeds|тест[аоуе]м?|соус.{0,2}|начинк.{1,2}|крем.{0,2}|глазур.{1,2}|маринад.{0,2}|сироп.{0,2}|пюре|сок.{0,2}|жир.{0,2}|овощ.{1,3}|бел[ок]к?.{0,3}|желт[ок]к?.{0,3}|вод.{1,2}|кипят.{2,4}|специ.{1,3}|подлив.+|заправк.{1,2}|соломкой)$/i;
const ATTRIBUTE_SUFFIX =
  /^[ -](?:pans?|tins?|dish|trays?|sheets?|paper|bowl|board|rack|knife|cutter|masher|grinder|press|scoop|thermometer|cooker|towel|glass(?:es)?|liners?|iron|plate|grater|brush|mix(?:ture)?|water|flavou?r|colou?r|sized?)\b/i;
const VERB_PREFIX = /(?:^|\b(?:and|or|then|to|can|now|next|first|meanwhile|\w+ly)) ?$/i;
const OBJECT_SUFFIX = /^ (?:the|an?|it|them|your|each|together|well|that|there|(?:to|on) both)\b/i;
const EXCLUSION_PREFIX =
  /(?:^| )(?:no|without|instead of|until|is|are|plastic|baking|shape|form|с?форм[а-я]+те|с?формировать|с?лепит[еь]|like|resembles?|(?:size|thickness|consistency|texture) of|без|вместо|как|консистенции|густоты|размером с)(?: \S+){0,2} $/i;
const ACCOMPANIMENT_PREFIX = /\bserv\w+ .*\b(?:with|on|over)\b|пода[вёейч].* со? /i;

interface FoodPhrase {
  text: string;
  prefix: string;
  suffix: string;
  mention: Mention;
}

type KnownLine = Pick<Mention, 'stems' | 'food'>;

function listFoodPhrases(clause: string, { catalog }: ParserOptions): FoodPhrase[] {
  const words = [...clause.matchAll(WORD)];
  const stems = words.map(([word]) => listStems(word)[0] ?? '');
  let nextIndex = 0;
  return findMentions(stems, catalog).map((mention) => {
    const startIndex = stems.findIndex(
      (_, index) =>
        index >= nextIndex && mention.stems.every((stem, offset) => stem === stems[index + offset]),
    );
    nextIndex = startIndex + mention.stems.length;
    const [start, lastWord] = [words[startIndex]?.index, words[nextIndex - 1]];
    const end = (lastWord?.index ?? 0) + (lastWord?.[0].length ?? 0);
    const [prefix, suffix] = [clause.slice(0, start), clause.slice(end)];
    return { text: clause.slice(start, end), prefix, suffix, mention };
  });
}

/** False for "butter a dish", "cake tin", "without sugar" and the dish that is being made. */
function isAddedFood({ text, prefix, suffix, mention: { food } }: FoodPhrase): boolean {
  const isVerb =
    !isCyrillic(text) &&
    VERB_PREFIX.test(prefix.trimStart()) &&
    (OBJECT_SUFFIX.test(suffix) || hasCookingInstruction(`${text} `));
  return (
    !isVerb &&
    // A preposition or an adjective may share a food's stem: «без» and «безе».
    scanTokens(text).map(classifyToken).some(isContentWord) &&
    (food?.kind === 'everyday' || (food?.kind === 'dish' && ACCOMPANIMENT_PREFIX.test(prefix))) &&
    !INTERMEDIATE_PRODUCT.test(text) &&
    !ATTRIBUTE_SUFFIX.test(suffix) &&
    !NEGATION_SUFFIX.test(suffix) &&
    !EXCLUSION_PREFIX.test(prefix)
  );
}

/** True for "the cake" and "the pie", which earlier ingredients may have become. */
function isAssembledFood(
  { prefix, mention: { food } }: FoodPhrase,
  { catalog }: ParserOptions,
): boolean {
  return (
    food !== undefined &&
    (isCyrillic(prefix) ? !ACCOMPANIMENT_PREFIX.test(prefix) : /\bthe (?:\S+ )?$/i.test(prefix)) &&
    ASSEMBLED_FOOD_AISLES.includes(food.aisle) &&
    catalog.getTaxonomy().componentIdsByFoodId.has(food.id)
  );
}

/** Russian steps inflect a name, so its line takes the catalog's form: «сметаной» is «сметана». */
function formatLine({ text, mention: { food, stems } }: FoodPhrase): string {
  const names = food && isCyrillic(text) ? [food.name.ru, ...food.synonyms.ru] : [];
  const name = names.find(
    (other) => !/\d/.test(other) && String(listStems(other).sort()) === String([...stems].sort()),
  );
  return (name ?? text).toLowerCase();
}

/** True for a later reference to `line`: "the oil" to "2 tbsp olive oil", "the pasta" to "spaghetti". */
function refersToLine({ food, kind, presets, stems }: Mention, line: KnownLine): boolean {
  if (includesAll(line.stems, stems)) return true;
  if (!line.food) return false;
  const { id, aisle, name, groups, rawFoodId, cookedFoodId } = line.food;
  // English names of cuts contain the animal in one form, unlike «курица» and «куриное филе».
  const isAnimalOfCut =
    aisle === 'meat' &&
    food?.aisle === 'meat' &&
    stems.length === 1 &&
    includesAll(listStems(name.en), listStems(food.name.en.replace(/,.*/, '')));
  return (
    isAnimalOfCut ||
    [id, rawFoodId, cookedFoodId].includes(food?.id ?? '') ||
    Boolean(kind?.foodIds.includes(id)) ||
    [...presets, ...(kind?.groups ?? [])].some((preset) =>
      groups?.some((group) => group === preset),
    )
  );
}

/** Lists the foods that `steps` name apart from `measuredLines`: "season with salt", «добавить зелень». */
export function listUnmeasuredFoods(
  steps: readonly string[],
  measuredLines: readonly string[],
  options: ParserOptions,
): string[] {
  const knownLines: KnownLine[] = measuredLines.map((line) => {
    const { food } = parseIngredientLine(line, options);
    return { stems: listStems(line), food: food && isCatalogFood(food) ? food : undefined };
  });
  const lines: string[] = [];
  // The pronoun keeps the object of a verb that is also a food: "cream 100 g butter".
  const clauses = steps
    .map((step) => measuredLines.reduce((text, line) => text.replaceAll(line, 'it,'), step))
    .map((step) => SEASONING_VERBS.reduce((text, [verb, noun]) => text.replace(verb, noun), step))
    .flatMap((step) => step.replace(REMARK, '').split(CLAUSE_SEPARATOR));
  for (const phrase of clauses.flatMap((clause) => listFoodPhrases(clause, options))) {
    if (!isAddedFood(phrase) || knownLines.some((line) => refersToLine(phrase.mention, line)))
      continue;
    if (knownLines.length >= MIN_COMPONENT_COUNT && isAssembledFood(phrase, options)) continue;
    knownLines.push(phrase.mention);
    if (lines.push(formatLine(phrase)) === MAX_FOOD_COUNT) break;
  }
  return lines;
}
