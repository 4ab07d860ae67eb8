import { stemWord } from '../../catalog/tokenizer';
import { createTermPredicate, splitWordList } from '../text/terms';

const MOIST_COOKING_WORDS = `cooked boiled steamed poached blanched simmered stewed braised
  microwaved prepared leftover вареный отварной отваренный сваренный готовый приготовленный паровой
  тушеный`;
const DRY_COOKING_WORDS = `baked roasted grilled broiled seared barbecued charred запеченный
  печеный гриль`;
const FRYING_WORDS = 'fried sauteed жареный жаренный обжаренный поджаренный пожаренный';
const COOKING_WORDS = `${MOIST_COOKING_WORDS} ${DRY_COOKING_WORDS} ${FRYING_WORDS}`;
const RAW_WORDS = 'raw uncooked dry dried сырой сухой сушеный';
const REDUCED_FAT_WORDS = 'light lite lowfat reducedfat halffat lighter нежирный легкий маложирный';
const FAT_FREE_WORDS = 'nonfat fatfree skim skimmed обезжиренный';
const SUGAR_FREE_WORDS = `diet zero sugarfree zerosugar lowcalorie lowcal zerocalorie
  диетический несладкий зеро`;

export const isCookingMethod = createTermPredicate(COOKING_WORDS);

/** States of a food that add nothing to it, so that a name need not have them. */
export const isPlainState = createTermPredicate(
  `${MOIST_COOKING_WORDS} ${DRY_COOKING_WORDS} raw uncooked frozen iced сырой`,
);

/** Variants that select a food where the catalog has one, and otherwise change little. */
export const isMinorVariant =
  createTermPredicate(`100% spicy mild smooth soft red green yellow golden
  baby ground decaf decaffeinated caffeinated caffeinefree lactosefree lowsodium reducedsodium enriched
  fortified seasoned flavored flavoured mixed young oven острый красный зеленый желтый молотый мягкий твердый`);

export const isLowFatMarker = createTermPredicate(`${REDUCED_FAT_WORDS} ${FAT_FREE_WORDS} lean`);

export const isPreservationMethod = createTermPredicate('canned dried pickled');

export const isSugarFreeMarker = createTermPredicate(`${SUGAR_FREE_WORDS} -sugar -сахар`);

/** Words that ask for the uncooked form, including names of dry grain products. */
export const isRawMarker = createTermPredicate(`${RAW_WORDS} oats groats flakes крупа хлопья`);

/** Modifiers that leave a food's nutrients unchanged. */
export const isNeutralModifier = createTermPredicate(`
  fresh freshly ripe organic natural plain regular original homemade home store bottled tap chilled
  hot thawed room temperature lukewarm boiling softened melted chopped diced sliced
  minced grated shredded crushed cubed halved quartered torn crumbled beaten sifted peeled unpeeled
  seeded deseeded pitted cored trimmed rinsed drained washed packed squeezed brewed toasted cut
  finely coarsely thinly thickly lightly fine coarse thin thick boneless skinless seedless firm
  pure quality unsalted salted unbleached unwaxed kosher assorted ready heat restaurant cafeteria
  fun king school fast food deli prepackaged packaged commercial half halves fillet cow
  свежий спелый домашний магазинный натуральный обычный простой классический вкусный любимый
  горячий холодный теплый охлажденный замороженный размороженный комнатной температуры крепкий
  нарезанный тертый натертый измельченный рубленый очищенный растопленный размягченный мелко
  кипяченый филе сочный ароматный хрустящий тонкий толстый целый`);

/** Modifiers that change a food's nutrients but cannot name a food by themselves. */
export const isVariantModifier = createTermPredicate(`
  ${COOKING_WORDS} ${RAW_WORDS} ${REDUCED_FAT_WORDS} ${FAT_FREE_WORDS} ${SUGAR_FREE_WORDS}
  double triple двойной тройной iced frozen canned tinned smoked pickled breaded battered coated stuffed filled glazed frosted flavored
  flavoured sweetened presweetened unsweetened seasoned marinated mashed scrambled whipped ground instant decaf
  decaffeinated enriched fortified reconstituted whole fat lean liquid skin peel bone pulp crust vitamin calcium caffeine caffeinated high young pan deep air oven part semi dairy meatless chinese mexican thai indian japanese korean asian low reduced sweet sour spicy mild
  cheesy buttery loaded stacked smothered drenched greasy oily creamy crispy smooth soft hard dark white black red green yellow brown golden baby mixed based
  консервированный копченый маринованный соленый малосольный слабосоленый вяленый молотый сладкий
  острый жирный постный цельный белый черный красный зеленый желтый темный светлый мягкий твердый`);

/** Where no name has a word of the first list, one of the second (or the same) list stands in. */
const SUBSTITUTIONS: [words: string, substitutes?: string][] = [
  [COOKING_WORDS, 'cooked boiled вареный отварной'],
  [MOIST_COOKING_WORDS],
  [DRY_COOKING_WORDS],
  [`${DRY_COOKING_WORDS} ${FRYING_WORDS}`, DRY_COOKING_WORDS],
  [FRYING_WORDS],
  [FRYING_WORDS, 'fried жареный'],
  ['raw uncooked'],
  ['dry dried uncooked'],
  ['сухой сушеный вяленый'],
  ['canned tinned'],
  ['chili chile chilli'],
  ['strawberry blueberry raspberry blackberry cherry berry peach mango pineapple', 'fruit'],
  ['клубничный черничный малиновый вишневый ягодный персиковый', 'фруктовый'],
  ['powder powdered'],
  ['beverage', 'drink'],
  ['yogurt yoghurt'],
  ['omelet omelette'],
  ['doughnut donut'],
  ['burger hamburger'],
  ['mayonnaise mayo'],
  ['vegetable veggie'],
  ['vegetarian meatless', 'vegan vegetarian meatless veggie'],
  ['cheesy', 'cheese'],
  ['buttery', 'buttered'],
  ['barbecue bbq'],
  ['картофель картошка'],
  ['блины блинчики'],
  ['помидор томат'],
  ['breaded battered coated', 'breaded battered fried'],
  ['decaf decaffeinated'],
  ['sweet sweetened presweetened'],
  ['icing frosting'],
  ['poultry', 'chicken'],
  ['meat', 'beef'],
  ['соленый малосольный слабосоленый'],
  [FAT_FREE_WORDS],
  [REDUCED_FAT_WORDS],
  [`${REDUCED_FAT_WORDS} ${FAT_FREE_WORDS}`],
  [`${SUGAR_FREE_WORDS} unsweetened -sugar -сахар`],
];

let substitutesByTerm: Map<string, string[]> | undefined;

function buildSubstitutes(): Map<string, string[]> {
  const substitutes = new Map<string, string[]>();
  for (const [words, substituteWords = words] of SUBSTITUTIONS) {
    const terms = splitWordList(substituteWords).map(stemWord);
    for (const term of splitWordList(words).map(stemWord))
      substitutes.set(term, [...(substitutes.get(term) ?? []), ...terms]);
  }
  return substitutes;
}

/** Lists the terms that may stand in for `term`; closer terms occur more than once. */
export function listSubstituteTerms(term: string): readonly string[] {
  substitutesByTerm ??= buildSubstitutes();
  return substitutesByTerm.get(term) ?? [];
}
