import type { SeedContext } from './seedContext';

export async function seedPlanning(_seed: SeedContext): Promise<void> {}
