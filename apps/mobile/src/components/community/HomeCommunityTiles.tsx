export function HomeCommunityTiles(): null {
  return null;
}
