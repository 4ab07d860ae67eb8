import type { SeedContext } from './seedContext';

export async function seedDiary(_seed: SeedContext): Promise<void> {}
