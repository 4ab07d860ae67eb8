import type { NamedPreset } from './foodTerms';

/** Comma-separated phrases that name a whole group or diet. Inflected forms need no entry. */
export const PRESET_NAMES: Record<NamedPreset, string> = {
  peanuts: 'peanut, groundnut, nut, арахис, арахисовый, земляной орех, орех, орешки, ореховый',
  treeNuts: 'tree nut, treenut, nut, орех, орешки, ореховый',
  milk:
    'milk, cow milk, dairy, dairy product, lactose, casein, whey, молоко, коровье молоко, ' +
    'молоко коровье, молочка, молочный, молочные продукты, лактоза, лактозный, казеин',
  egg: 'egg, chicken egg, egg white, egg yolk, яйцо, куриное яйцо, яйцо куриное, яичный, яичный белок, куриный белок, куриный желток, яичный желток',
  gluten:
    'gluten, gliadin, wheat, celiac, coeliac, глютен, глютеновый, клейковина, пшеница, пшеничный, целиакия',
  soy: 'soy, soya, soybean, соя, соевый',
  fish: 'fish, seafood, sea food, рыба, рыбный',
  shellfish:
    'shellfish, shell fish, seafood, sea food, crustacean, mollusc, mollusk, морепродукты, морские гады, моллюски, ракообразные',
  sesame: 'sesame, sesame seed, кунжут, семена кунжута, кунжутный',
  mustard: 'mustard, mustard seed, горчица, семена горчицы, горчичный',
  celery: 'celery, сельдерей',
  meat: 'meat, мясо, мясной',
  pork: 'pork, pig, swine, свинина, свиной',
  beef: 'beef, говядина, говяжий',
  poultry: 'poultry, птица, мясо птицы',
  mushrooms: 'mushroom, shroom, fungi, грибы, грибной',
  honey: 'honey, мёд, медовый',
  alcohol: 'alcohol, booze, алкоголь, спиртное',
  vegetarian: 'vegetarian, вегетарианец, вегетарианка, вегетарианство, вегетарианский',
  vegan: 'vegan, plant based, веган, веганство, веганский, постный',
  pescatarian: 'pescatarian, pescetarian, пескетарианец, пескетарианство',
  halal: 'halal, haram, muslim, харам, халяль, халяльный',
  kosher: 'kosher, кошер, кошерный, кашрут',
};

/** Typed words that mean something else, or nothing, in an ingredient line. */
export const TERM_ALIASES: readonly [pattern: RegExp, replacement: string][] = [
  [/^(?:no )?(?:peppers|перцы)$/, 'capsicum, chili'],
  [/^(?:no )?greens$/, 'leafy greens'],
  [/^(?:no )?game$/, 'game meat'],
  [/^veggie$/, 'vegetarian'],
  [/\bsweets\b|сладко(?:е|го)$/, 'confectionery'],
  [/мучно(?:е|го)/, 'flour products'],
  [/\bgf\b/, 'gluten'],
  [/\b(?:df|cmp[ai])\b|а?бкм/, 'dairy'],
  [/\blent\b|(?:^| )пост$/, ' vegan'],
  [/^(?:lacto|лакто)[- ]?(?=veg|вег)/, 'egg, '],
  [/^(?:ovo|ово)[- ]?(?=veg|вег)/, 'dairy, '],
  [/^(рыб|гриб|мяс|мед)(?:оч|уш)?к[аиоу]$/, '$1'],
  [/^молочко$/, 'dairy'],
  [/рожь|(?<![а-я])ржи$/, 'rye'],
  [/alpha[- ]?gal/, 'red meat'],
];
