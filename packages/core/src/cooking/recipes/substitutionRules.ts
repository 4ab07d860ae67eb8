export interface SubstitutionRule {
  /** Catalog ids, separated by spaces. */
  foodIds: string;
  /** Catalog ids that replace the food gram for gram, in order of preference. */
  replacementIds?: string;
  /** The rule's replacements do not apply when a step matches this. */
  excludedBy?: RegExp;
  /** The share of the amount that remains when no replacement applies. */
  reductionFactor?: number;
}

export const SUBSTITUTION_RULES: readonly SubstitutionRule[] = [
  {
    foodIds: 'heavy-cream cream-20',
    replacementIds: 'cream-10',
    excludedBy: /whip(?!ping cream)|peaks|ganache|взб[еи]|ганаш/i,
  },
  {
    foodIds: 'sour-cream sour-cream-15 sour-cream-25 creme-fraiche',
    replacementIds: 'sour-cream-light',
    reductionFactor: 0.5,
  },
  {
    foodIds: 'mayonnaise aioli',
    replacementIds: 'greek-yogurt mayonnaise-light',
    reductionFactor: 0.5,
  },
  { foodIds: 'milk milk-2-5 milk-3-7 baked-milk', replacementIds: 'milk-1' },
  { foodIds: 'kefir kefir-3-2', replacementIds: 'kefir-1' },
  { foodIds: 'greek-yogurt greek-yogurt-whole-milk', replacementIds: 'greek-yogurt-nonfat' },
  { foodIds: 'tvorog tvorog-9 tvorog-18', replacementIds: 'tvorog-2' },
  { foodIds: 'cream-cheese', replacementIds: 'cream-cheese-light', reductionFactor: 0.75 },
  { foodIds: 'mascarpone ricotta', replacementIds: 'ricotta-part-skim' },
  { foodIds: 'mozzarella', replacementIds: 'mozzarella-part-skim', reductionFactor: 0.75 },
  {
    foodIds:
      'cheese cheddar gouda edam dutch-cheese russian-cheese swiss-cheese maasdam gruyere parmesan pecorino feta suluguni monterey-jack mexican-cheese-blend blue-cheese',
    reductionFactor: 0.75,
  },
  {
    foodIds: 'ground-beef-raw ground-beef-80-lean-raw ground-lamb-raw mixed-ground-meat-raw',
    replacementIds: 'lean-ground-beef-raw ground-turkey-raw',
  },
  { foodIds: 'ground-pork-raw', replacementIds: 'ground-turkey-raw lean-ground-beef-raw' },
  {
    foodIds: 'pork-raw pork-shoulder-raw pork-belly',
    replacementIds: 'pork-tenderloin-raw turkey-thigh-raw',
  },
  { foodIds: 'ribeye-raw sirloin-steak-raw', replacementIds: 'flank-steak-raw' },
  { foodIds: 'chicken-thigh-with-skin-raw', replacementIds: 'chicken-thigh-raw' },
  { foodIds: 'chicken-breast-with-skin-raw', replacementIds: 'chicken-breast-raw' },
  { foodIds: 'bacon-raw bacon', replacementIds: 'ham-lean deli-turkey', reductionFactor: 0.5 },
  {
    foodIds:
      'smoked-sausage pork-sausage-raw italian-sausage-raw sausage kielbasa bratwurst milk-sausage hunters-sausages frankfurter',
    replacementIds: 'turkey-sausage',
    reductionFactor: 0.75,
  },
  {
    foodIds: 'doktorskaya-sausage semi-smoked-sausage bologna salami',
    replacementIds: 'deli-turkey ham-lean',
  },
  { foodIds: 'tuna-canned-in-oil', replacementIds: 'tuna-canned' },
  { foodIds: 'coconut-cream', replacementIds: 'coconut-milk' },
  { foodIds: 'ranch-dressing', replacementIds: 'ranch-dressing-light', reductionFactor: 0.5 },
  {
    foodIds:
      'olive-oil sunflower-oil vegetable-oil canola-oil corn-oil peanut-oil avocado-oil coconut-oil butter butter-salted butter-72-5 ghee margarine lard',
    reductionFactor: 0.5,
  },
  {
    foodIds:
      'walnuts almonds cashews pecans hazelnuts peanuts pine-nuts pumpkin-seeds sunflower-seeds chocolate-chips raisins croutons caesar-dressing',
    reductionFactor: 0.5,
  },
  {
    foodIds:
      'sugar brown-sugar powdered-sugar honey maple-syrup jam condensed-milk coconut-milk peanut-butter tahini pesto',
    reductionFactor: 0.75,
  },
];
