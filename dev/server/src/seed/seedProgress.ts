import type { SeedContext } from './seedContext';

export async function seedProgress(_seed: SeedContext): Promise<void> {}
