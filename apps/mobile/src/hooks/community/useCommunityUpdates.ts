import { useEffect } from 'react';
import { startCommunityUpdates } from '../../stores/community/liveUpdates';
import { refreshActiveQueries } from '../../stores/community/serverQueries';
import { useSessionStore } from '../../stores/sessionStore';
import { useForegroundEffect } from '../useForegroundEffect';

export function useCommunityUpdates(): void {
  const session = useSessionStore((state) => state.session);
  useEffect(() => (session ? startCommunityUpdates(session) : undefined), [session]);
  useForegroundEffect(refreshActiveQueries);
}
