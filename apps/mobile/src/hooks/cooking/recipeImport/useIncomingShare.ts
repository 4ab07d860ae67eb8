import { router } from 'expo-router';
import { useEffect } from 'react';
import { startReceivingShares } from '../../../stores/cooking/recipeImport/incomingShareStore';

/** Opens the import screen for each link, text or file from the system share sheet. */
export function useIncomingShare(): void {
  useEffect(() => startReceivingShares(() => router.push('/recipes/import')), []);
}
