import { createTermPredicate } from '../text/terms';

const COOKING_WORDS = `
  cooked boiled steamed poached blanched simmered stewed braised microwaved prepared leftover
  baked roasted grilled broiled seared barbecued charred fried sauteed вареный отварной отваренный
  сваренный готовый приготовленный паровой тушеный запеченный печеный гриль жареный жаренный
  обжаренный поджаренный пожаренный`;

export const isCookingMethod = createTermPredicate(COOKING_WORDS);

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
export const isVariantModifier = createTermPredicate(`${COOKING_WORDS}
  raw uncooked dry dried light lite lowfat reducedfat halffat lighter nonfat fatfree skim skimmed
  diet zero sugarfree zerosugar lowcalorie lowcal zerocalorie double triple iced frozen canned
  tinned smoked pickled breaded battered coated stuffed filled glazed frosted flavored flavoured
  sweetened presweetened unsweetened seasoned marinated mashed scrambled whipped ground instant
  decaf decaffeinated enriched fortified reconstituted whole fat lean liquid skin peel bone pulp
  crust vitamin calcium caffeine caffeinated high young pan deep air oven part semi dairy meatless
  chinese mexican thai indian japanese korean asian low reduced sweet sour spicy mild cheesy
  buttery loaded stacked smothered drenched greasy oily creamy crispy smooth soft hard dark white
  black red green yellow brown golden baby mixed based vegan keto paleo сырой сухой сушеный
  нежирный легкий маложирный обезжиренный диетический несладкий зеро двойной тройной
  консервированный копченый маринованный соленый малосольный слабосоленый вяленый молотый сладкий
  острый жирный постный цельный белый черный красный зеленый желтый темный светлый мягкий твердый
  кето пп веганский лайт`);
