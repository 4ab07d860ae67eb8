export function HomePlannedMeals(): null {
  return null;
}
