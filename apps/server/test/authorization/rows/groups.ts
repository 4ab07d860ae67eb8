import { randomUUID } from 'node:crypto';
import {
  createMembers,
  createSampleGroup,
  sendSampleMessage,
} from '@tarelka/dev-server/sampleCommunity';
import { MEMBERS, NOT_BLOCKED, PUBLIC, SIGNED_IN, type AuthorizationRow } from '../expectations';

const GROUP_OWNER = { ...MEMBERS, member: 403, blocked: 403 };
const OTHER_MEMBERS = { ...MEMBERS, owner: 400 };
const REPORT = { body: { reason: 'spam' } };

async function createChat({ owner, member, blocked }) {
  const { id: groupId } = await createSampleGroup(owner, [member, blocked]);
  return { groupId, messageId: await sendSampleMessage(owner, groupId, 'Hello') };
}

const targetGroup = (parts?) => async (actors) => ({
  params: { id: (await createChat(actors)).groupId },
  ...parts,
});
const targetMessage = (parts?) => async (actors) => ({
  params: { id: (await createChat(actors)).messageId },
  ...parts,
});
const targetUnjoinedGroup =
  (settings?) =>
  async ({ owner }) => ({ params: await createSampleGroup(owner, [], settings) });

export const rows: AuthorizationRow[] = [
  { route: 'GET /groups', expected: SIGNED_IN, prepareRequest: targetGroup() },
  { route: 'GET /public-groups', expected: SIGNED_IN },
  {
    route: 'POST /groups',
    expected: SIGNED_IN,
    prepareRequest: () => ({
      body: { name: 'Soups', description: '', iconId: 'soup', isPublic: true },
    }),
  },
  { route: 'GET /groups/:id', expected: MEMBERS, prepareRequest: targetGroup() },
  {
    route: 'GET /groups/:id',
    expected: NOT_BLOCKED,
    prepareRequest: targetUnjoinedGroup({ isPublic: true }),
  },
  {
    route: 'PUT /groups/:id',
    expected: GROUP_OWNER,
    prepareRequest: targetGroup({
      body: { name: 'Soups', description: '', iconId: 'soup', isPublic: false },
    }),
  },
  { route: 'GET /groups/:id/members', expected: MEMBERS, prepareRequest: targetGroup() },
  { route: 'POST /groups/:id/members', expected: MEMBERS, prepareRequest: targetGroup() },
  {
    route: 'POST /groups/:id/members',
    expected: NOT_BLOCKED,
    prepareRequest: targetUnjoinedGroup({ isPublic: true }),
  },
  {
    route: 'DELETE /groups/:id/members/:userId',
    expected: GROUP_OWNER,
    async prepareRequest({ server, owner, member, blocked }) {
      const [target] = await createMembers(server.fastify, 'Sam');
      const { id } = await createSampleGroup(owner, [member, blocked, target]);
      return { params: { id, userId: target.id } };
    },
  },
  { route: 'GET /groups/:id/invite', expected: MEMBERS, prepareRequest: targetGroup() },
  { route: 'POST /groups/:id/invite', expected: GROUP_OWNER, prepareRequest: targetGroup() },
  {
    route: 'GET /group-invites/:code',
    expected: NOT_BLOCKED,
    prepareRequest: targetUnjoinedGroup(),
  },
  {
    route: 'POST /group-invites/:code',
    expected: NOT_BLOCKED,
    prepareRequest: targetUnjoinedGroup(),
  },
  { route: 'GET /link/group/:code', expected: PUBLIC, prepareRequest: targetUnjoinedGroup() },
  {
    route: 'POST /groups/:id/reports',
    expected: OTHER_MEMBERS,
    prepareRequest: targetGroup(REPORT),
  },
  { route: 'GET /groups/:id/messages', expected: MEMBERS, prepareRequest: targetGroup() },
  {
    route: 'GET /groups/:id/changes',
    expected: MEMBERS,
    prepareRequest: targetGroup({ query: { since: 0 } }),
  },
  {
    route: 'PUT /groups/:id/read',
    expected: MEMBERS,
    prepareRequest: targetGroup({ body: { position: 1 } }),
  },
  {
    route: 'POST /groups/:id/messages',
    expected: MEMBERS,
    async prepareRequest(actors) {
      const { groupId } = await createChat(actors);
      return () => ({ params: { id: groupId }, body: { id: randomUUID(), body: 'Hello' } });
    },
  },
  {
    route: 'PUT /messages/:id/reaction',
    expected: { ...MEMBERS, blocked: 404 },
    prepareRequest: targetMessage({ body: { reactionId: 'heart' } }),
  },
  {
    route: 'DELETE /messages/:id',
    expected: { ...GROUP_OWNER, blocked: 404 },
    prepareRequest: targetMessage(),
  },
  {
    route: 'POST /messages/:id/reports',
    expected: OTHER_MEMBERS,
    prepareRequest: targetMessage(REPORT),
  },
];
