/** Each step is `[minimum age, female amount, male amount]`, in age order. */
type AgeSteps = readonly (readonly [number, number, number])[];

export const GRAMS_PER_NUTRIENT_UNIT = { kcal: 1, g: 1, mg: 1e-3, mcg: 1e-6 };

export interface NutrientDefinition {
  /** A `main` nutrient has a daily target. The reference of a `limited` one is a maximum. */
  group: 'main' | 'limited' | 'mineral' | 'vitamin';
  unit: keyof typeof GRAMS_PER_NUTRIENT_UNIT;
  /** Zero-based field of SR28's ABBREV.txt. */
  sr28Field?: number;
  /** FoodData Central ids in order of preference; the last is the number that FNDDS uses. */
  usdaIds: readonly number[];
  /** Open Food Facts states every mass in grams. */
  openFoodFactsName: string;
  /** Daily amounts, or grams per kcal of the calorie target. */
  reference?: AgeSteps | { gramsPerKcal: number };
}

/**
 * References are the Dietary Reference Intakes of the US National Academies outside pregnancy and
 * lactation, and for the limits other than sodium those of the FDA, the Dietary Guidelines for
 * Americans 2020-2025 and the American Academy of Pediatrics. Vitamin A is RAE; folate is DFE.
 */
// prettier-ignore
const DEFINITIONS = {
  kcal: { group: 'main', unit: 'kcal', sr28Field: 3, usdaIds: [1008, 2048, 2047, 208], openFoodFactsName: 'energy-kcal' },
  protein: { group: 'main', unit: 'g', sr28Field: 4, usdaIds: [1003, 203], openFoodFactsName: 'proteins' },
  carbs: { group: 'main', unit: 'g', sr28Field: 7, usdaIds: [1005, 205], openFoodFactsName: 'carbohydrates' },
  fat: { group: 'main', unit: 'g', sr28Field: 5, usdaIds: [1004, 204], openFoodFactsName: 'fat' },
  sugar: { group: 'main', unit: 'g', sr28Field: 9, usdaIds: [2000, 1063, 269], openFoodFactsName: 'sugars' },
  fiber: { group: 'main', unit: 'g', sr28Field: 8, usdaIds: [1079, 291], openFoodFactsName: 'fiber' },
  sodium: { group: 'limited', unit: 'mg', sr28Field: 15, usdaIds: [1093, 307], openFoodFactsName: 'sodium', reference: [[0, 1800, 1800], [14, 2300, 2300]] },
  saturatedFat: { group: 'limited', unit: 'g', sr28Field: 44, usdaIds: [1258, 606], openFoodFactsName: 'saturated-fat', reference: { gramsPerKcal: 0.1 / 9 } },
  cholesterol: { group: 'limited', unit: 'mg', sr28Field: 47, usdaIds: [1253, 601], openFoodFactsName: 'cholesterol', reference: [[0, 300, 300]] },
  alcohol: { group: 'limited', unit: 'g', usdaIds: [1018, 221], openFoodFactsName: 'alcohol', reference: [[0, 0, 0], [21, 14, 28]] },
  caffeine: { group: 'limited', unit: 'mg', usdaIds: [1057, 262], openFoodFactsName: 'caffeine', reference: [[0, 100, 100], [18, 400, 400]] },
  calcium: { group: 'mineral', unit: 'mg', sr28Field: 10, usdaIds: [1087, 301], openFoodFactsName: 'calcium', reference: [[0, 1300, 1300], [19, 1000, 1000], [51, 1200, 1000], [71, 1200, 1200]] },
  iron: { group: 'mineral', unit: 'mg', sr28Field: 11, usdaIds: [1089, 303], openFoodFactsName: 'iron', reference: [[0, 8, 8], [14, 15, 11], [19, 18, 8], [51, 8, 8]] },
  magnesium: { group: 'mineral', unit: 'mg', sr28Field: 12, usdaIds: [1090, 304], openFoodFactsName: 'magnesium', reference: [[0, 240, 240], [14, 360, 410], [19, 310, 400], [31, 320, 420]] },
  phosphorus: { group: 'mineral', unit: 'mg', sr28Field: 13, usdaIds: [1091, 305], openFoodFactsName: 'phosphorus', reference: [[0, 1250, 1250], [19, 700, 700]] },
  potassium: { group: 'mineral', unit: 'mg', sr28Field: 14, usdaIds: [1092, 306], openFoodFactsName: 'potassium', reference: [[0, 2300, 2500], [14, 2300, 3000], [19, 2600, 3400]] },
  zinc: { group: 'mineral', unit: 'mg', sr28Field: 16, usdaIds: [1095, 309], openFoodFactsName: 'zinc', reference: [[0, 8, 8], [14, 9, 11], [19, 8, 11]] },
  vitaminA: { group: 'vitamin', unit: 'mcg', sr28Field: 33, usdaIds: [1106, 320], openFoodFactsName: 'vitamin-a', reference: [[0, 600, 600], [14, 700, 900]] },
  vitaminC: { group: 'vitamin', unit: 'mg', sr28Field: 20, usdaIds: [1162, 401], openFoodFactsName: 'vitamin-c', reference: [[0, 45, 45], [14, 65, 75], [19, 75, 90]] },
  vitaminD: { group: 'vitamin', unit: 'mcg', sr28Field: 41, usdaIds: [1114, 328], openFoodFactsName: 'vitamin-d', reference: [[0, 15, 15], [71, 20, 20]] },
  vitaminK: { group: 'vitamin', unit: 'mcg', sr28Field: 43, usdaIds: [1185, 430], openFoodFactsName: 'vitamin-k', reference: [[0, 60, 60], [14, 75, 75], [19, 90, 120]] },
  vitaminB12: { group: 'vitamin', unit: 'mcg', sr28Field: 31, usdaIds: [1178, 418], openFoodFactsName: 'vitamin-b12', reference: [[0, 1.8, 1.8], [14, 2.4, 2.4]] },
  folate: { group: 'vitamin', unit: 'mcg', sr28Field: 29, usdaIds: [1190, 435], openFoodFactsName: 'vitamin-b9', reference: [[0, 300, 300], [14, 400, 400]] },
} as const satisfies Record<string, NutrientDefinition>;

export type NutrientKey = keyof typeof DEFINITIONS;
export type MainNutrientKey = {
  [Key in NutrientKey]: (typeof DEFINITIONS)[Key]['group'] extends 'main' ? Key : never;
}[NutrientKey];
export type DetailNutrientKey = Exclude<NutrientKey, MainNutrientKey>;

export const NUTRIENTS: {
  [Key in NutrientKey]: NutrientDefinition & Pick<(typeof DEFINITIONS)[Key], 'group'>;
} = DEFINITIONS;
export const NUTRIENT_KEYS = Object.keys(NUTRIENTS) as NutrientKey[];
export const MAIN_NUTRIENT_KEYS = NUTRIENT_KEYS.filter(
  (key): key is MainNutrientKey => NUTRIENTS[key].group === 'main',
);
export const DETAIL_NUTRIENT_KEYS = NUTRIENT_KEYS.filter(
  (key): key is DetailNutrientKey => NUTRIENTS[key].group !== 'main',
);
