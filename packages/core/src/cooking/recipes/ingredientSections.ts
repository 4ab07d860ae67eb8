import type { RecipeIngredient } from './recipe';

interface IngredientSection {
  heading: string | null;
  /** Index of the first member in the recipe. */
  startIndex: number;
  members: RecipeIngredient[];
}

/** Splits `ingredients` into runs with the same section, keeping their order. */
export function listIngredientSections(
  ingredients: readonly RecipeIngredient[],
): IngredientSection[] {
  const sections: IngredientSection[] = [];
  for (const [index, ingredient] of ingredients.entries()) {
    const lastSection = sections[sections.length - 1];
    if (lastSection?.heading === ingredient.section) lastSection.members.push(ingredient);
    else sections.push({ heading: ingredient.section, startIndex: index, members: [ingredient] });
  }
  return sections;
}
