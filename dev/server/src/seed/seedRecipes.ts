import type { SeedContext } from './seedContext';

export async function seedRecipes(_seed: SeedContext): Promise<void> {}
