import { useEffect } from 'react';
import { startCommunityUpdates } from '../../../stores/community/feed/liveUpdates';
import { refreshActiveQueries } from '../../../stores/platform/api/serverQueries';
import { useSessionStore } from '../../../stores/platform/sessions/sessionStore';
import { useForegroundEffect } from '../../platform/common/useForegroundEffect';

export function useCommunityUpdates(): void {
  const session = useSessionStore((state) => state.session);
  useEffect(() => (session ? startCommunityUpdates(session) : undefined), [session]);
  useForegroundEffect(refreshActiveQueries);
}
