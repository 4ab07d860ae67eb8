export function HomeScoreRings(): null {
  return null;
}
