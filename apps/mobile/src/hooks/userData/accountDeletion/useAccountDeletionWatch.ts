import { useEffect } from 'react';
import { getSession } from '../../../stores/platform/sessions/sessionStore';
import { watchAccountDeletion } from '../../../stores/userData/accountDeletion/deletionActions';

export function useAccountDeletionWatch(): void {
  useEffect(() => watchAccountDeletion(getSession()), []);
}
