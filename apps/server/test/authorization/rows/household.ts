import {
  createInviteEndpoint,
  joinHouseholdEndpoint,
} from '@tarelka/core/cooking/household/endpoints';
import { OWNER_ONLY, PUBLIC, SIGNED_IN, type AuthorizationRow } from '../expectations';

async function prepareInvite({ owner }) {
  const { code } = await owner.callEndpoint(createInviteEndpoint, {});
  return { params: { code } };
}

async function prepareHousehold({ owner, member, blocked }) {
  const { params } = await prepareInvite({ owner });
  for (const user of [member, blocked])
    await user.callEndpoint(joinHouseholdEndpoint, { body: params });
  return (caller) => ({ params: caller === owner ? member : owner });
}

export const rows: AuthorizationRow[] = [
  { route: 'GET /household/members', expected: SIGNED_IN, prepareRequest: prepareHousehold },
  {
    route: 'DELETE /household/members/:id',
    expected: { ...OWNER_ONLY, member: 403, blocked: 403 },
    prepareRequest: prepareHousehold,
  },
  { route: 'POST /household/invites', expected: SIGNED_IN },
  { route: 'GET /household/invites/:code', expected: SIGNED_IN, prepareRequest: prepareInvite },
  {
    route: 'POST /household/join',
    expected: SIGNED_IN,
    prepareRequest: async (actors) => ({ body: (await prepareInvite(actors)).params }),
  },
  { route: 'GET /link/household/:code', expected: PUBLIC, prepareRequest: prepareInvite },
];
