export function HomeCoachCard(): null {
  return null;
}
