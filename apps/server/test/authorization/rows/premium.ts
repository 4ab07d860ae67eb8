import { redeemPointsEndpoint } from '@tarelka/core/account/billing/endpoints';
import { createFakeReceipt } from '@tarelka/dev-fakes/fakeReceipt';
import { buySampleGift, creditSamplePoints } from '@tarelka/dev-server/sampleRewards';
import {
  expectForEveryone,
  expectForUsers,
  OWNER_ONLY,
  PUBLIC,
  SIGNED_IN,
  type AuthorizationRow,
} from '../expectations';

const CONFLICT_EXCEPT_OWNER = { ...expectForUsers(409), owner: 200 };

async function prepareGift({ owner }) {
  return { params: await buySampleGift(owner, 'giftMonth') };
}

export const rows: AuthorizationRow[] = [
  { route: 'GET /points/history', expected: SIGNED_IN },
  {
    route: 'POST /points/redeem',
    expected: CONFLICT_EXCEPT_OWNER,
    async prepareRequest({ server, owner }) {
      await creditSamplePoints(server.context, owner.id, 1000);
      return { body: { reward: 'premiumMonth' } };
    },
  },
  { route: 'GET /badges', expected: SIGNED_IN },
  {
    route: 'PUT /badges/shown',
    expected: CONFLICT_EXCEPT_OWNER,
    async prepareRequest({ server, owner }) {
      await creditSamplePoints(server.context, owner.id, 40);
      await owner.callEndpoint(redeemPointsEndpoint, { body: { reward: 'sprout' } });
      return { body: { badgeId: 'sprout' } };
    },
  },
  { route: 'GET /billing/plan', expected: SIGNED_IN },
  {
    route: 'POST /billing/purchases',
    expected: CONFLICT_EXCEPT_OWNER,
    prepareRequest: ({ owner }) => ({ body: createFakeReceipt('monthly', owner.id) }),
  },
  // A session does not authenticate a store notification.
  {
    route: 'POST /billing/notifications/google',
    expected: expectForEveryone(403),
    prepareRequest: () => ({ query: { secret: 'guess' }, body: { message: { data: '' } } }),
  },
  {
    route: 'POST /billing/notifications/apple',
    expected: expectForEveryone(503),
    prepareRequest: () => ({ body: { signedPayload: 'unsigned' } }),
  },
  { route: 'GET /gifts', expected: SIGNED_IN },
  { route: 'POST /gifts/:id/reissue', expected: OWNER_ONLY, prepareRequest: prepareGift },
  {
    route: 'GET /gift-codes/:code',
    expected: { ...SIGNED_IN, owner: 409 },
    prepareRequest: prepareGift,
  },
  {
    route: 'POST /gifts/redeem',
    expected: { ...SIGNED_IN, owner: 409 },
    prepareRequest:
      ({ owner }) =>
      async () => ({ body: await buySampleGift(owner, 'giftMonth') }),
  },
  { route: 'GET /link/gift/:code', expected: PUBLIC, prepareRequest: prepareGift },
];
