import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import { getMediaEndpoint, SIGNED_URL_PERIOD_MS } from '@tarelka/core/platform/media/endpoints';
import { MEDIA_TOPIC } from '../../../repositories/platform/media/mediaRepository';
import { getServices } from '../common/servicesStore';
import { getSession } from '../sessions/sessionStore';
import { defineLocalQuery } from '../sync/defineLocalQuery';

/** A record from another device can arrive before its file does. */
const MISSING_FILE_POLL_MS = 2 * SECOND_MS;
const MAX_POLL_COUNT = 8;

const useLocalUri = defineLocalQuery({
  topics: [MEDIA_TOPIC],
  load: (records, id: string) =>
    getServices().openMediaFiles(records.environment.userId).getUri(id),
});

/** The origin is removed because the app can reach the server at another address than `PUBLIC_URL`. */
async function fetchSignedPath(id: string): Promise<string> {
  const { url } = await getSession().api.callEndpoint(getMediaEndpoint, { params: { id } });
  return url.slice(url.lastIndexOf('/media/'));
}

export async function downloadMedia(id: string): Promise<Uint8Array> {
  const { data } = await getSession().api.http.get<ArrayBuffer>(await fetchSignedPath(id), {
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data);
}

/** Returns the local copy's URI or a signed URL: undefined while loading, null if unavailable. */
export function useMediaUri(id: string): string | null | undefined {
  const local = useLocalUri(id);
  const remote = useQuery({
    queryKey: ['mediaUrl', id],
    queryFn: async () => getServices().apiUrl + (await fetchSignedPath(id)),
    enabled: local.data === null || local.error !== null,
    staleTime: SIGNED_URL_PERIOD_MS / 2,
    refetchInterval: ({ state }) =>
      state.status === 'error' &&
      state.errorUpdateCount < MAX_POLL_COUNT &&
      MISSING_FILE_POLL_MS * 2 ** state.errorUpdateCount,
  });
  return local.data ?? remote.data ?? (remote.errorUpdateCount > 0 ? null : undefined);
}
