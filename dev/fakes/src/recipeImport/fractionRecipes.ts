import type { Language } from '@tarelka/core/platform/common/language';

/** Printed amounts with their values. */
// prettier-ignore
export const SAMPLE_AMOUNTS: readonly [string, number][] = [
  ['½', 1 / 2], ['½', 1 / 2], ['¼', 1 / 4], ['¾', 3 / 4], ['⅓', 1 / 3], ['⅔', 2 / 3], ['⅛', 1 / 8],
  ['1½', 1.5], ['2¼', 2.25], ['1 ¾', 1.75], ['1/2', 0.5], ['1 1/2', 1.5], ['3/4', 0.75],
  ['1', 1], ['2', 2], ['3', 3], ['4', 4], ['12', 12],
];

/** `#` in a line of `ingredients` stands for an amount. */
// prettier-ignore
export const RECIPE_TEMPLATES: Record<Language, { header: string; ingredients: string[]; footer: string }> = {
  en: {
    header: '<b>Apple cake</b>\nServes 8\n\n<b>Ingredients</b>',
    ingredients: ['# cup butter, softened', '# cups plain flour', '# tsp salt', '# teaspoon baking soda', '# tbsp honey', '# lb apples', '# lemon', '# cup milk'],
    footer: '\n<b>Method</b>\n1. Beat the butter with the honey, then stir in the flour, salt, soda and milk.\n2. Top with the apples and bake for 45 minutes.',
  },
  ru: {
    header: '<b>Яблочный пирог</b>\nПорций: 8\n\n<b>Ингредиенты</b>',
    ingredients: ['# стакана муки', '# ч. л. соли', '# ст. л. мёда', '# лимона', 'Сахар — # стакана', 'Сода — # ч. л.', 'Яблоки # кг', '# стакана молока'],
    footer: '\n<b>Приготовление</b>\n1. Смешайте муку с солью, содой и сахаром, затем влейте молоко и мёд.\n2. Выложите яблоки и выпекайте 45 минут.',
  },
};
