import { AISLES } from '@tarelka/core/food/catalog/catalogTypes';
import type { IngredientRule } from '@tarelka/core/food/catalog/vocabularyTypes';
import { UNIT_KEYS } from '@tarelka/core/food/foods/amount';
import { FOOD_CLASSES, NAME_CLASSES } from '@tarelka/core/food/parsing/ingredients/ingredientRules';
import { MEASURE_UNITS } from '@tarelka/core/food/parsing/measureUnits';
import { ingredientRuleRows } from './vocabularyTables';

type Condition = IngredientRule['conditions'][number];

/** Compiles each row into one rule per `;`-separated wording of its name. */
export function compileIngredientRules(
  listTerms: (text: string) => string[],
  foodIds: ReadonlySet<string>,
): IngredientRule[] {
  const knownTags = {
    name: new Set(Object.keys(NAME_CLASSES)),
    line: new Set<string>(),
    unit: new Set([...Object.keys(MEASURE_UNITS), 'none', '$number']),
    food: new Set([
      ...foodIds,
      ...Object.keys(FOOD_CLASSES),
      ...AISLES.map((aisle) => `@${aisle}`),
      ...UNIT_KEYS.map((key) => `+${key}`),
    ]),
  };

  function compileTag(scope: Condition[0], text: string): string {
    if (knownTags[scope].has(text)) return text;
    const isWord = (scope === 'name' || scope === 'line') && !text.startsWith('$');
    const [term, ...otherTerms] = isWord ? listTerms(text) : [];
    if (!term || otherTerms.length > 0)
      throw new Error(`ingredient-rules: "${text}" is no single word or tag of column "${scope}"`);
    return term;
  }

  /** Compiles elements such as `a/b`, `!a/b`, `>a/b` and `=a/b`. */
  function compileConditions(scope: Condition[0], text: string): Condition[] {
    return Array.from(
      text.matchAll(/(!?)([>=]?)(\S+)/g),
      ([, negation, prefix = '', tags = '']) => [
        scope,
        tags.split('/').map((tag) => prefix + compileTag(scope, tag)),
        negation === '!',
      ],
    );
  }

  return ingredientRuleRows.flatMap(({ name, line, unit, food, meaning, ...effects }) =>
    name
      .split(';')
      .map((wording) => ({
        conditions: [
          ...compileConditions('name', wording),
          ...compileConditions('line', line),
          ...compileConditions('food', food),
          ...compileConditions('unit', unit),
        ],
        meaning: meaning && compileTag('food', meaning),
        ...effects,
      })),
  );
}
