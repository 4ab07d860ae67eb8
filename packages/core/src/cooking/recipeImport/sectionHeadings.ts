export type SectionKind = 'ingredients' | 'steps' | 'other';

const MAX_HEADING_LENGTH = 90;

/** Builds an alternation from comma-separated patterns. */
export function joinPatterns(patterns: string): string {
  return `(?:${patterns.trim().split(/,\s+/).join('|')})`;
}

// English and Russian come first; the other languages serve links to foreign sites.
const INGREDIENT_HEADINGS = joinPatterns(`
  (?:the |main |recipe |list of )?ingredients?(?: list| needed| checklist)?,
  (?:what )?you(?:['’]ll| will)? need, shopping list,
  (?:список |необходимые )?(?:ингр[еи]диент(?:ы|ов)|продукт(?:ы|ов)), состав,
  (?:что |для (?:приготовления|рецепта|этого) )?(?:нам |вам )?(?:понадоб[ия]тся|потребу[ею]тся|нужн[оы]|необходимо),
  ingr[eé]di[eë]n[a-z]*, zutaten, składniki, suroviny, hozzávalók, malzemeler, sastojci, sestavine,
  ainekset, υλικά, інгредієнти, benodigdheden, 材料, 用料, 食材, 재료`);
const STEP_HEADINGS = joinPatterns(`
  (?:the |cooking |recipe |preparation )?(?:instructions?|directions?|method|steps|procedure),
  preparation, step[- ]by[- ]step(?: instructions| guide)?, what (?:to|you) do,
  how to (?:make|cook|prepare)(?: it)?, how to$,
  (?:способ |процесс |этапы |шаги |инструкция |пошаговое |рецепт )?приготовлени[ея], инструкци[яи],
  шаги, готовим, как (?:при)?готовить, что делать, пошаговый (?:фото[- ]?)?рецепт(?: приготовления)?,
  zubereitung, anleitung, so geht['’]?s, préparation, étapes, preparaci[oó]n, elaboraci[oó]n,
  instrucciones, preparazione, procedimento, modo de (?:preparo|fazer), preparação,
  bereiding(?:swijze)?, instructies, werkwijze, (?:sposób )?przygotowani[ea], postup, elkészítés,
  gör så här, fremgangsmå[dt]e, slik gjør du, hazırlanışı, yapılışı, priprema, εκτέλεση,
  приготування, 作り方, 做法`);
const OTHER_HEADINGS = joinPatterns(`
  (?:recipe |cook['’]?s |chef['’]?s |top )?(?:notes?|tips?), nutrition(?:al)?(?: facts| info[a-z]*)?,
  macros, (?:special )?equipment, tools, utensils, storage, variations?, substitutions, comments?, reviews?, tags,
  related, share, more recipes, you (?:may|might) also, leave a (?:reply|comment), about the author,
  примечани[ея], (?:полезны[ей] )?советы?, заметки, (?:пищевая|энергетическая) ценность, к?бжу,
  калорийность, комментарии, отзывы, похожие, поделиться, теги, инвентарь, (?:смотрите|читайте) также,
  варианты, чем заменить,
  tipps?, nährwerte?, kommentare, ähnliche, astuces?, conseils?, commentaires, notas, consejos`);

const HEADING_WORDS: readonly [SectionKind, string][] = [
  ['ingredients', INGREDIENT_HEADINGS],
  ['steps', STEP_HEADINGS],
  ['other', OTHER_HEADINGS],
];
const QUALIFIER = String.raw`(?:\s*\(.*\)|\s*/\s*\S+|\s+(?:for|per|на|для|für|pour|voor|para)\s[^.!:]*)?`;

const EXACT_HEADINGS = HEADING_WORDS.map(
  ([kind, words]) => [kind, new RegExp(`^${words}${QUALIFIER}[\\s:.?!：–—-]*$`, 'i')] as const,
);
const HEADING_PREFIXES = HEADING_WORDS.map(
  ([kind, words]) => [kind, new RegExp(`^${words}(?:$|[\\s:](?!time))`, 'i')] as const,
);
/** After one of these, "ingredients:" ends an instruction: "Combine the dry ingredients:". */
const INGREDIENTS_MODIFIER = String.raw`\b(?:dry|wet|the|all|remaining|following)| (?:все|сухие|жидкие|остальные)`;
const INLINE_HEADING = new RegExp(
  `(^|[^a-zа-яё ] ?|(?<!${INGREDIENTS_MODIFIER}) (?=${INGREDIENT_HEADINGS}|${STEP_HEADINGS}))((?:${HEADING_WORDS.map(([, words]) => words).join('|')})(?: ?\\([^()\\n]{1,40}\\)| (?:for|на|для) [^.:\\n]{1,30})? ?:)`,
  'gim',
);

/** Classifies a line that consists of a heading alone, such as "Ingredients (serves 4):". */
export function getSectionKind(line: string): SectionKind | null {
  if (line.length > MAX_HEADING_LENGTH) return null;
  return EXACT_HEADINGS.find(([, pattern]) => pattern.test(line))?.[0] ?? null;
}

/** Classifies a line that is known to be a heading by its first words: "How to make pancakes". */
export function getSectionKindByPrefix(heading: string): SectionKind | null {
  if (heading.length > MAX_HEADING_LENGTH) return null;
  return HEADING_PREFIXES.find(([, pattern]) => pattern.test(heading))?.[0] ?? null;
}

/** Moves each heading that ends with a colon to a line of its own. */
export function isolateHeadings(line: string): string {
  return line.includes(':') ? line.replace(INLINE_HEADING, '$1\n$2\n') : line;
}
