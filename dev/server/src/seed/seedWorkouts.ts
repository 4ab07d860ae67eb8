import type { SeedContext } from './seedContext';

export async function seedWorkouts(_seed: SeedContext): Promise<void> {}
