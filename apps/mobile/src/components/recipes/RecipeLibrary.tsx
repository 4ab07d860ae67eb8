export function RecipeLibrary(): null {
  return null;
}
