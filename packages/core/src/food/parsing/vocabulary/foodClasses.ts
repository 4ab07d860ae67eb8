import { createTermPredicate } from '../text/terms';

const BREAD_DISH_WORDS = `sandwich sub hoagie panini burger hamburger cheeseburger dog wrap burrito
  taco quesadilla бутерброд бутер сэндвич сендвич бургер гамбургер чизбургер шаурма`;

const FILLED_DISH_WORDS = `${BREAD_DISH_WORDS} soup stew curry casserole pizza calzone lasagna lasagne
  omelet omelette frittata quiche enchilada fajita tamale empanada dumpling ravioli tortellini pie`;

const COMPOSITE_DISH_WORDS = `${FILLED_DISH_WORDS} salad chili nachos sushi smoothie shake sauce dip mein
  салат суп рагу запеканка пицца лазанья омлет яичница пирог пирожок пирожки вареники пельмени
  ролл смузи коктейль соус`;

const CATEGORY_WORDS = `cheese fish cereal pasta noodles meat beef pork steak sauce soda pop beverage
  drink bar shake dip sandwich sweetener cocktail candy wine beer liqueur nut bean lettuce greens pepper chile chili chilli squash melon
  mushroom fruit berry bread soup sausage coffee tea cookie cracker herb spice seasoning root seed
  сыр рыба мясо макароны паста соус напиток конфета вино пиво орех гриб ягода суп салат колбаса
  кофе чай печенье каша крупа зелень капуста торт пирожное батончик приправа водоросли семена`;

export const isBread = createTermPredicate(
  'bread roll bun tortilla pita baguette lavash toast хлеб батон булка лаваш тост',
);

/** Drinks that have sugar of their own, even when none is added. */
export const isJuice = createTermPredicate(
  'juice nectar smoothie wine cider сок нектар смузи компот морс вино пиво',
);

export const isGenericVegetable = createTermPredicate('vegetables veggies овощи');

export const isBrewedDrink = createTermPredicate('tea coffee чай кофе');

export const isPatty = createTermPredicate('patty');

export const isBurger = createTermPredicate('burger hamburger cheeseburger');

export const isBreadDish = createTermPredicate(BREAD_DISH_WORDS);

/** Dishes that English names after their fillings: "bean and cheese burrito". */
export const isFilledDish = createTermPredicate(
  `${FILLED_DISH_WORDS} biscuit croissant bagel toastie toddler smoothie`,
);

/** Dishes for which "with X" names a filling rather than a side. */
export const isCompositeDish = createTermPredicate(COMPOSITE_DISH_WORDS);

/** Dishes for which "X with Y" is "Y X": pizza with ham is, cake with coffee is not. */
export const isNamedByFilling = createTermPredicate(
  `${COMPOSITE_DISH_WORDS} pasta rice risotto latte паста ризотто плов латте шашлык`,
);

/** Dishes that people describe by listing everything in them. */
export const isAssembledDish = createTermPredicate(
  'salad smoothie shake sandwich sub wrap салат смузи коктейль бутерброд сэндвич',
);

/** Generic nouns that may accompany a specific name: "cheddar cheese", "суп харчо". */
export const isCategoryNoun = createTermPredicate(CATEGORY_WORDS);

/** Nouns that another food may modify: "mango juice" is one food, "eggs toast" is two. */
export const isCompoundHead = createTermPredicate(`${COMPOSITE_DISH_WORDS}
  juice nectar milk milkshake cream creamer yogurt yoghurt butter oil vinegar flour meal starch
  powder extract paste puree syrup jam jelly preserves spread dressing gravy broth stock cake
  cupcake cheesecake muffin cookie biscuit cracker bread roll bun bagel doughnut donut pastry tart
  pancake waffle pudding cereal chip crisp bar candy patty nugget sausage bacon jerky meatball
  tortilla noodles soda drink cheese steak chop wing bean seed cobbler toddler sundae fish meat
  сок морс компот варенье джем торт йогурт мороженое фарш пюре каша сыр конфета батончик`);

/** Nouns whose foods have little in common: one powder cannot stand in for another. */
export const isUnderspecifiedNoun =
  createTermPredicate(`drink beverage mixture dish filling powder paste mix blend base meal flakes substitute
  root sprouts sticks balls порошок паста смесь заменитель корень масса`);

/** Foods that flavor the next noun rather than stand beside it: "garlic shrimp". */
export const isFlavoring = createTermPredicate(`garlic lemon lime honey ginger chocolate vanilla
  caramel cinnamon coconut sesame pepper herb mint maple barbecue bbq teriyaki hazelnut butter
  cheese fruit vegetable veggie`);

/** Foods that are served beside a composite dish, never inside it. */
export const isSideDish = createTermPredicate(`fries chips crisps bread toast crackers salad
  coleslaw фри чипсы хлеб тост салат сухарики`);

/** Dishes that are served over rice, pasta or potatoes rather than made with them. */
export const isSaucedDish = createTermPredicate('curry chili карри');

/** Vegetables that accompany another food in a small amount. */
export const isGarnish = createTermPredicate('onion лук');

export const isTortillaDish = createTermPredicate('burrito taco quesadilla enchilada буррито тако');

export const isTortillaFilling = createTermPredicate('beans rice cheese tortilla фасоль рис сыр');

/** Words that name only the animal, not a cut or a product. */
export const isMeatSpecies = createTermPredicate(
  'meat beef pork chicken turkey lamb мясо говядина свинина курица индейка баранина',
);

/** Parts that a cake or a pizza has even when its catalog row lists no ingredients. */
export const isStandardPart = createTermPredicate('icing frosting glaze topping глазурь');

/** Foods that go into a drink in a small amount. */
export const isDrinkAdditive = createTermPredicate(`milk cream creamer half sugar honey syrup lemon
  lime ice mint ginger молоко сливки сахар мед сироп лимон лайм лед льдом мята имбирь сгущенка`);

/** Foods to which "in" or "on" refers as the cooking or packing medium. */
export const isCookingMedium = createTermPredicate(`water oil butter margarine milk syrup juice
  brine sauce broth вода масло молоко кефир сироп сок соус бульон`);
