import { useEffect } from 'react';
import { startMediaUploads } from '../../../stores/platform/media/mediaActions';
import { useSessionStore } from '../../../stores/platform/sessions/sessionStore';

export function useMediaUploads(): void {
  const session = useSessionStore((state) => state.session);
  useEffect(() => (session ? startMediaUploads(session) : undefined), [session]);
}
