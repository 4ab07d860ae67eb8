import { joinPatterns } from './sectionHeadings';

const MAX_INGREDIENT_LENGTH = 220;
const MAX_SUBHEADING_LENGTH = 60;
const WORD_END = '(?![a-zа-яёà-ž])';
const NUMBER = String.raw`(?:\d[\d.,/⁄]{0,6}|[¼-¾⅐-⅞])`;
const UNIT =
  joinPatterns(String.raw`
  k?gr?, grams?, kilos?, [mcd]?l, lit(?:er|re)s?, oz, ounces?, lbs?, pounds?, cups?, c, t, tb?sps?, tbs,
  (?:table|tea)spoons?, cloves?, cans?, tins?, sticks?, slices?, sprigs?, bunch(?:es)?, pinch(?:es)?,
  pieces?, pcs, parts?, dash(?:es)?, handfuls?, tb, packages?, large, medium, small,
  к?гр?, грамм[а-я]*, м?л, литр[а-я]*, шт, штук[а-я]*, ст, ч, стакан[а-я]*, столов[а-я]+, чайн[а-я]+,
  лож[а-я]+, зуб[а-я]*, пуч[а-я]*, щепот[а-я]*, банк[а-я]*,
  el, tl, msk, tsk, spsk, stück, stuks?, stk`) + WORD_END;
const NON_NUMERIC_AMOUNT = joinPatterns(`
  to taste, as needed, (?:for|to) (?:serv|garnish|fry|dust|greas)[a-z]*, pinch, handful, dash of, splash of,
  (?:juice|zest) of, по вкусу, по желанию, щепотка, горсть, пучок, на кончике,
  для (?:жарки|подачи|смазывания|украшения)`);
const ENGLISH_VERB = joinPatterns(`
  add, allow, arrange, bake, beat, blend, blitz, boil, bring, brush, chill, chop, coat, combine, cook,
  cool, cover, crack, crush, cut, dice, dip, divide, drain, drizzle, fill, flip, fold, freeze, fry,
  garnish, grate, grease, grill, heat, knead, lay, layer, leave, let, line, make, marinate, mash, melt,
  microwave, mix, peel, place, pour, pre-?heat, prepare, press, put, reduce, refrigerate, remove,
  repeat, rinse, roast, roll, rub, saut[eé], scoop, sear, season, serve, set, shape, sift, simmer,
  slice, soak, spoon, spread, sprinkle, steam, stir, strain, take, throw, toast, top, toss, transfer, trim,
  turn, wash, whip, whisk, wrap, braise, broil, discard, dissolve, halve, poach, pulse, scatter, shred,
  smash, stretch,
  (?:brown|butter|core|cream|dry|dust|juice|mince|pat|pur[eé]e|score|shake|squeeze|stuff|sweat|tip|warm|zest) (?:the|together)`);
const RUSSIAN_VERB_STEM = joinPatterns(`
  добав, меш, мес, реж, рез, жар, вар, пек, печ, взб, взби, лож, клад, сып, сол, перч, туш, гре,
  кипят, чист, очищ, мельч, став, кр[оы], вле, вли, зале, зали, нале, нали, выле, выли, сле, сли, поле,
  поли, натр, натер, натир, пром[оы], вым[оы], соедин, смаз, раскат, растоп, остуд, охлад, пода, довед,
  довес, просе, разом, размя, готов, заправ, убер, убра, отправ, формир, укра[сш], замоч, руб, отж, процед,
  обвал, заверн, заворач, слеп, пробе, проби, шинк, тр(?=[её]м)`);

const LEADING_QUANTITY = new RegExp(String.raw`^(?:about |ca\.? |~)?${NUMBER}`, 'i');
const MEASURE = new RegExp(`${NUMBER} ?(?:${UNIT}|egg|я[ий]ц)`, 'i');
const TRAILING_QUANTITY = new RegExp(String.raw`[:–—-] ?${NUMBER}(?: ?\S+)?$`);
const NON_NUMERIC_QUANTITY = new RegExp(`(?:^|[ (])${NON_NUMERIC_AMOUNT}${WORD_END}`, 'i');
const BARE_AMOUNT = new RegExp(
  String.raw`^${NUMBER}(?:[ –-]{1,3}${NUMBER})?x?(?: ?${UNIT}\.?){0,2}$(?<!(?:tb?sps?|spoons?) cloves)`,
  'i',
);
const BARE_NON_NUMERIC_AMOUNT = new RegExp(`^${NON_NUMERIC_AMOUNT}$`, 'i');
const INSTRUCTION = new RegExp(
  String.raw`(?:^|[.!:] |^(?:in|on|using|once|when|while|after|meanwhile)\b[^,]{0,60}, |\bthen |^(?:(?:now|next|first|finally|gently|carefully|just|simply|i just),? ))${ENGLISH_VERB}[ ,.!]` +
    `|(?:^| )[а-яё]{0,5}${RUSSIAN_VERB_STEM}[а-яё]{0,5}(?:ть|чь|ти|[ийь]те|[аяу]ем|(?<=[жчрд])[её]м|[аялру]ю(?<![вкнстхчшлр]ую)|(?<=[влршч])им|й)${WORD_END}(?<![ыои]й)`,
  'i',
);
const NON_INGREDIENT = new RegExp(
  String.raw`^(?:${NUMBER} ?m?[gг] )?(?:total |saturated |dietary )?(?:calories|energy|fat|carb[a-z]*|protein|fib[er]{2}|sodium|cholesterol|калори[а-я]*|белки|жиры|углеводы)(?:$|[\s:–—-]*\d(?![\d.,/ –-]{0,6}(?:шт|ст|ч\.|scoop|tb?sp|cup)))` +
    String.raw`|^${NUMBER} ?(?:kcal|calories|ккал|min[a-z]{0,4}|hours?|hrs?|мин|минут[аы]?|час[аов]*|comments?|reviews?|votes?)$|\d ?(?:kcal|kj|кдж|[µμ]g)$|\b(?:19|20)[1-9]\d\b(?! ?${UNIT})|^[$£€]\d`,
  'i',
);
const PROMOTION =
  /^(?:follow (?:me|us|for|@)|save (?:this|for later)|subscribe|like and|let me know|(?:\dx ?){2,}$|(?:us(?: customary)?|metric|imperial)[ /|–-]+(?:us|metric|imperial)|cook mode|(?:de)?select all$|add (?:all |ingredients )?to (?:my )?(?:shopping list|cart|basket)$|(?:добавить )?в список покупок$|prevent your screen|jump to recipe|print(?: (?:pin|rate|save|recipe))*$|advertisement$|реклама$|tag (?:a|me|us|someone)|comment |link in|full recipe|(?:source|from|sent|edit):|sent from my|отправлено (?:с|из) |page \d+|подпи[сш]|сохраня?[ий](?:те)?[ ,]+(?:рецепт|себе|чтобы)|ссылка в|полный рецепт|источник:|стр(?:\.|аница) \d+)|став(?:ь|ьте) (?:лайк|класс)|подписывай(?:ся|тесь)|\blink in (?:my )?bio/i;

export function hasLeadingQuantity(line: string): boolean {
  return LEADING_QUANTITY.test(line);
}

/** True when `line` has a number followed by a unit, or a count of eggs. */
export function hasMeasure(line: string): boolean {
  return MEASURE.test(line);
}

/** True for an amount without a food, such as "200 g". */
export function isBareAmount(line: string): boolean {
  return BARE_AMOUNT.test(line);
}

/** True for an amount without a number or a food, such as "to taste". */
export function isNonNumericAmount(text: string): boolean {
  return BARE_NON_NUMERIC_AMOUNT.test(text);
}

/** True for the amount column of an ingredient table: "200 g" or "to taste". */
export function isAmountCell(text: string): boolean {
  return isBareAmount(text) || (isNonNumericAmount(text) && !isSubheading(text));
}

/** True for nutrition figures, durations, dates and prices, which resemble amounts. */
export function isNonIngredientFigure(line: string): boolean {
  return NON_INGREDIENT.test(line);
}

/** True for a request to follow or share, a credit, a page number or the label of a page's control. */
export function isPromotion(line: string): boolean {
  return PROMOTION.test(line);
}

export function hasCookingInstruction(line: string): boolean {
  return INSTRUCTION.test(line);
}

export function endsSentence(line: string): boolean {
  return /(?:[^\s.]{4}\.|[a-z\d]\.|[!?…。])["”»)]?$/i.test(line);
}

export function removeStepNumber(line: string): string {
  const [, sentence = ''] = /^\d{1,2} ?([A-ZА-ЯЁ][a-zа-яё]* \S+ .+[.!])$/.exec(line) ?? [];
  if (hasCookingInstruction(sentence) && !hasMeasure(line.slice(0, line.indexOf(' ', 3))))
    return sentence;
  return line.replace(
    /^(?:(?:step|шаг|schritt|étape|stap|paso) ?№?\d{1,2}(?: (?:of|из) \d+)?[\s.:)–—-]*|\d{1,2} шаг[\s.:]*|\d{1,2}(?: ?[.)]{1,2}|- )(?!\d)\s*)/i,
    '',
  );
}

/** True for a sentence, as opposed to a list entry. */
export function isProse(line: string): boolean {
  if (line.length > MAX_INGREDIENT_LENGTH) return true;
  if (hasLeadingQuantity(line)) return false;
  const mainText = line.replace(/\([^()]*\)/g, '').trim();
  const wordCount = mainText.split(' ').length;
  if (TRAILING_QUANTITY.test(mainText) && wordCount < 9 && hasMeasure(line)) return false;
  return hasCookingInstruction(mainText) || wordCount > (endsSentence(mainText) ? 5 : 17);
}

/** True for a list entry with an amount, in either word order. */
export function isQuantifiedIngredient(line: string): boolean {
  return (
    !isProse(line) &&
    !isNonIngredientFigure(line) &&
    !isBareAmount(line) &&
    [LEADING_QUANTITY, MEASURE, TRAILING_QUANTITY, NON_NUMERIC_QUANTITY].some((pattern) =>
      pattern.test(line),
    )
  );
}

/** True for the name of a part of a recipe, such as "For the sauce" or "Тесто:". */
export function isSubheading(line: string): boolean {
  return (
    line.length <= MAX_SUBHEADING_LENGTH &&
    !hasLeadingQuantity(line) &&
    /:$|^(?:for the|для|für (?:den|die|das)|pour l(?:a|es?)|per (?:il|l[aeo]|i)|para (?:el|las?|los|[ao])|voor (?:de|het)) [^\d,.:–—-]+$|^(?:to|for) (?:serv|garnish|finish|decorat|assembl)[a-z]*$/i.test(
      line,
    )
  );
}

/** The last entry of a list heads nothing, so "Для подачи сметана" is an ingredient there. */
export function isListSubheading(line: string, hasNextEntry: boolean): boolean {
  return isSubheading(line) && (hasNextEntry || line.endsWith(':'));
}

export function removeTrailingColon(line: string): string {
  return line.replace(/ ?:$/, '');
}

/** Splits "2 eggs, 1,5 cups milk (cold, whole); salt" at separators outside numbers and brackets. */
export function splitEnumeration(text: string): string[] {
  return text.split(/(?:;|,(?!\d)|(?<!\d),)\s*(?![^()]{0,100}\))/).filter(Boolean);
}

export function isIngredientEnumeration(text: string): boolean {
  const parts = splitEnumeration(text);
  return (
    !parts.some(isProse) &&
    parts.filter((part) => /\d/.test(part) && isQuantifiedIngredient(part)).length >= 2 &&
    parts.length >= 3
  );
}
