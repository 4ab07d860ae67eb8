/**
 * The catalog lists ingredients only for dishes. These are the usual components of other composed
 * foods, where neither the name nor the groups reveal them. Both sides are space-separated ids.
 */
const COMPONENTS: [foodIds: string, componentIds: string][] = [
  ['hummus', 'canned-chickpeas tahini garlic lemon-juice'],
  ['falafel', 'canned-chickpeas onion garlic parsley'],
  ['pesto', 'basil pine-nuts cashews parmesan garlic'],
  ['marinara-sauce pizza-sauce salsa', 'tomato onion garlic'],
  ['barbecue-sauce cocktail-sauce', 'tomato'],
  ['adjika harissa sriracha curry-paste', 'dried-chili garlic'],
  ['tzatziki', 'greek-yogurt cucumber garlic dill'],
  ['tkemali', 'plum garlic cilantro'],
  ['tartar-sauce', 'mayonnaise pickle'],
  ['coleslaw', 'cabbage carrot mayonnaise'],
  ['kimchi', 'cabbage garlic dried-chili'],
  ['mixed-nuts mixed-nuts-salted', 'almonds walnuts cashews hazelnuts pecans brazil-nuts'],
  ['trail-mix trail-mix-with-chocolate', 'mixed-nuts raisins'],
  ['granola granola-low-fat muesli', 'rolled-oats almonds hazelnuts raisins'],
  ['mixed-berries', 'strawberries raspberries blueberries blackberries'],
  ['cornmeal cornbread popcorn popcorn-air-popped popcorn-kernels buttered-popcorn', 'corn'],
  ['paneer', 'cheese'],
  ['sherry', 'wine'],
];

export const COMPONENT_IDS_BY_FOOD_ID: ReadonlyMap<string, string[]> = new Map(
  COMPONENTS.flatMap(([foodIds, componentIds]) =>
    foodIds.split(' ').map((foodId) => [foodId, componentIds.split(' ')] as const),
  ),
);
