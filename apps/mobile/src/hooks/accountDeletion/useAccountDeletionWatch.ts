import { useEffect } from 'react';
import { watchAccountDeletion } from '../../stores/accountDeletion/deletionActions';
import { getSession } from '../../stores/sessionStore';

export function useAccountDeletionWatch(): void {
  useEffect(() => watchAccountDeletion(getSession()), []);
}
