import { updatePublicProfileEndpoint } from '@tarelka/core/community/feed/memberEndpoints';
import {
  decideReportsEndpoint,
  listRemovalsEndpoint,
} from '@tarelka/core/community/moderation/endpoints';
import { reportEndpoints } from '@tarelka/core/community/moderation/report';
import { expect } from 'vitest';
import { expectForEveryone, MODERATOR_ONLY, type AuthorizationRow } from '../expectations';

/** Static files need no token; they exist only after the admin view is built. */
const STATIC_FILE = expectForEveryone(expect.toBeOneOf([200, 404]));

async function prepareReport({ owner, member }) {
  return member.callEndpoint(reportEndpoints.user, { params: owner, body: { reason: 'spam' } });
}

async function prepareDecision(actors) {
  await prepareReport(actors);
  return { body: { targetType: 'user', targetId: actors.owner.id, decision: 'suspend' } };
}

async function prepareSuspension(actors) {
  await actors.moderator.callEndpoint(decideReportsEndpoint, await prepareDecision(actors));
  return { params: actors.owner };
}

async function prepareRemoval(actors) {
  const { body } = await prepareDecision(actors);
  await actors.owner.callEndpoint(updatePublicProfileEndpoint, { body: { name: 'Sam' } });
  await actors.moderator.callEndpoint(decideReportsEndpoint, {
    body: { ...body, decision: 'remove' },
  });
  const { items } = await actors.moderator.callEndpoint(listRemovalsEndpoint, {});
  return { params: items.find(({ targetId }) => targetId === actors.owner.id) };
}

export const rows: AuthorizationRow[] = [
  { route: 'GET /admin', expected: STATIC_FILE },
  { route: 'GET /admin/', expected: STATIC_FILE },
  {
    route: 'GET /admin/assets/:fileName',
    expected: STATIC_FILE,
    prepareRequest: () => ({ params: { fileName: 'index.js' } }),
  },
  { route: 'GET /moderation/reports', expected: MODERATOR_ONLY, prepareRequest: prepareReport },
  {
    route: 'POST /moderation/decisions',
    expected: MODERATOR_ONLY,
    prepareRequest: prepareDecision,
  },
  { route: 'GET /moderation/removals', expected: MODERATOR_ONLY, prepareRequest: prepareRemoval },
  {
    route: 'DELETE /moderation/removals/:id',
    expected: MODERATOR_ONLY,
    prepareRequest: prepareRemoval,
  },
  {
    route: 'GET /moderation/suspended-users',
    expected: MODERATOR_ONLY,
    prepareRequest: prepareSuspension,
  },
  {
    route: 'DELETE /moderation/suspended-users/:id',
    expected: MODERATOR_ONLY,
    prepareRequest: prepareSuspension,
  },
  {
    route: 'GET /moderation/audit-log',
    expected: MODERATOR_ONLY,
    prepareRequest: prepareSuspension,
  },
];
