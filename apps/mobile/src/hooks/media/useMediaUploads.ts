import { useEffect } from 'react';
import { startMediaUploads } from '../../stores/media/mediaActions';
import { useSessionStore } from '../../stores/sessionStore';

export function useMediaUploads(): void {
  const session = useSessionStore((state) => state.session);
  useEffect(() => (session ? startMediaUploads(session) : undefined), [session]);
}
