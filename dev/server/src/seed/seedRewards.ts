import type { SeedContext } from './seedContext';

export async function seedRewards(_seed: SeedContext): Promise<void> {}
