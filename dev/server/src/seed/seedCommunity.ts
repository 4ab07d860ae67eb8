import type { SeedContext } from './seedContext';

export async function seedCommunity(_seed: SeedContext): Promise<void> {}
