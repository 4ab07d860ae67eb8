/** Catalog foods that are eaten as they are; they are candidates for every user. */
export const STAPLE_FOOD_IDS = `
  egg-boiled greek-yogurt skyr tvorog cottage-cheese kefir mozzarella cheddar
  chicken-breast-cooked turkey-breast-cooked beef-boiled
  salmon-cooked cod-cooked tuna-canned shrimp sardines
  tofu edamame lentils-boiled chickpeas-boiled kidney-beans-boiled
  oatmeal buckwheat-boiled quinoa-boiled brown-rice-boiled bulgur-boiled whole-wheat-pasta
  whole-wheat-bread rye-bread crispbread potato-baked sweet-potato-baked
  broccoli-boiled green-peas brussels-sprouts green-beans carrot bell-pepper avocado
  apple pear banana orange kiwi raspberries blackberries
  almonds walnuts pumpkin-seeds pistachios`
  .trim()
  .split(/\s+/);
