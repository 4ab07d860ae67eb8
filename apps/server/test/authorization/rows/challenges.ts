import { joinChallengeEndpoint } from '@tarelka/core/community/challenges/endpoints';
import { createWeeklyChallenge } from '@tarelka/core/community/challenges/weeklyChallenge';
import { createSampleChallenge } from '@tarelka/dev-server/sampleCommunity';
import { MODERATOR_ONLY, SIGNED_IN, type AuthorizationRow } from '../expectations';

async function prepareChallenge({ server }) {
  return { params: { id: await createSampleChallenge(server.context) } };
}

async function prepareParticipant(actors) {
  return {
    params: await actors.owner.callEndpoint(joinChallengeEndpoint, await prepareChallenge(actors)),
  };
}

export const rows: AuthorizationRow[] = [
  { route: 'GET /challenges', expected: SIGNED_IN },
  { route: 'GET /challenges/:id', expected: SIGNED_IN, prepareRequest: prepareParticipant },
  {
    route: 'GET /challenges/:id/participants',
    expected: SIGNED_IN,
    prepareRequest: prepareParticipant,
  },
  {
    route: 'PUT /challenges/:id/participation',
    expected: SIGNED_IN,
    prepareRequest: prepareChallenge,
  },
  {
    route: 'DELETE /challenges/:id/participation',
    expected: SIGNED_IN,
    prepareRequest: prepareParticipant,
  },
  {
    route: 'PUT /challenge-steps',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { days: [] } }),
  },
  {
    route: 'POST /moderation/challenges',
    expected: MODERATOR_ONLY,
    prepareRequest: () => ({ body: createWeeklyChallenge('2100-01-04') }),
  },
  {
    route: 'DELETE /moderation/challenges/:id',
    expected: MODERATOR_ONLY,
    prepareRequest: prepareChallenge,
  },
];
