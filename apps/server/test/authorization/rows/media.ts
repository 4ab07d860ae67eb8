import { getMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import {
  createSampleGroup,
  createSamplePost,
  sendSampleMessage,
  uploadSamplePhoto,
} from '@tarelka/dev-server/sampleCommunity';
import { createSamplePhoto } from '@tarelka/dev-server/samplePhoto';
import {
  expectForEveryone,
  MEMBERS,
  NOT_BLOCKED,
  OWNER_ONLY,
  PUBLIC,
  SIGNED_IN,
  type AuthorizationRow,
} from '../expectations';

async function preparePhoto({ server, owner }) {
  return { params: { id: await uploadSamplePhoto(server.context, owner) } };
}

export const rows: AuthorizationRow[] = [
  {
    route: 'POST /media',
    expected: SIGNED_IN,
    async prepareRequest() {
      const body = new FormData();
      body.append('file', new Blob([await createSamplePhoto(40)]));
      return { body };
    },
  },
  { route: 'GET /media/:id', expected: OWNER_ONLY, prepareRequest: preparePhoto },
  {
    route: 'GET /media/:id',
    expected: NOT_BLOCKED,
    async prepareRequest(actors) {
      const { params } = await preparePhoto(actors);
      await createSamplePost(actors.owner, 'Lunch', [params.id]);
      return { params };
    },
  },
  {
    route: 'GET /media/:id',
    expected: { ...MEMBERS, blocked: 404 },
    async prepareRequest({ server, owner, member, blocked }) {
      const { params } = await preparePhoto({ server, owner });
      const group = await createSampleGroup(owner, [member, blocked]);
      await sendSampleMessage(owner, group.id, '', { kind: 'photo', mediaId: params.id });
      return { params };
    },
  },
  {
    route: 'GET /media/:id/content',
    expected: expectForEveryone(403),
    prepareRequest: preparePhoto,
  },
  {
    route: 'GET /media/:id/content',
    expected: PUBLIC,
    async prepareRequest(actors) {
      const { params } = await preparePhoto(actors);
      const { url } = await actors.owner.callEndpoint(getMediaEndpoint, { params });
      return { params, query: Object.fromEntries(new URL(url).searchParams) };
    },
  },
];
