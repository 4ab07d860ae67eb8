import type { NamedPreset } from './foodTerms';

/** Comma-separated phrases that name a whole group or diet. Inflected forms need no entry. */
export const PRESET_NAMES: Record<NamedPreset, string> = {
  peanuts: 'peanut, groundnut, nut, арахис, арахисовый, земляной орех, орех, орешки, ореховый',
  treeNuts: 'tree nut, treenut, nut, орех, орешки, ореховый',
  milk:
    'milk, cow milk, dairy, dairy product, lactose, casein, whey, молоко, коровье молоко, ' +
    'молоко коровье, молочка, молочный, молочные продукты, лактоза, лактозный, казеин',
  egg: 'egg, chicken egg, egg white, egg yolk, яйцо, куриное яйцо, яйцо куриное, яичный, яичный белок, яичный желток',
  gluten:
    'gluten, wheat, celiac, coeliac, глютен, глютеновый, клейковина, пшеница, пшеничный, целиакия',
  soy: 'soy, soya, soybean, соя, соевый',
  fish: 'fish, seafood, sea food, рыба, рыбный',
  shellfish:
    'shellfish, shell fish, seafood, sea food, crustacean, mollusc, mollusk, морепродукты, моллюски, ракообразные',
  sesame: 'sesame, sesame seed, кунжут, семена кунжута, кунжутный',
  mustard: 'mustard, mustard seed, горчица, семена горчицы, горчичный',
  celery: 'celery, сельдерей',
  meat: 'meat, мясо, мясной',
  pork: 'pork, свинина, свиной',
  beef: 'beef, говядина, говяжий',
  poultry: 'poultry, птица, мясо птицы',
  mushrooms: 'mushroom, fungi, грибы, грибной',
  honey: 'honey, мёд, медовый',
  alcohol: 'alcohol, алкоголь, спиртное',
  vegetarian: 'vegetarian, вегетарианец, вегетарианка, вегетарианство, вегетарианский',
  vegan: 'vegan, plant based, веган, веганство, веганский, постный',
  pescatarian: 'pescatarian, pescetarian, пескетарианец, пескетарианство',
  halal: 'halal, халяль, халяльный',
  kosher: 'kosher, кошер, кошерный, кашрут',
};

/** Phrases that contain the name of a food without meaning that food. */
export const NEUTRAL_PHRASES =
  'egg plant, chicken egg, olive oil, pasta sauce, sweet potato, soy cheese, lambs lettuce, butter bean, ' +
  'coffee bean, cocoa bean, tonka bean, bean curd, lemon thyme, lemon balm, lemon verbena, паста том ям, паста карри, ' +
  'butter lettuce, cream of tartar, cocoa butter, crab meat, coconut meat, куриное яйцо, оливковое масло, ' +
  'сладкий картофель, соевый сыр, сыр тофу, мускатный орех, кокосовый орех';
