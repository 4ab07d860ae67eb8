import { createWeeklyContest } from '@tarelka/core/community/contests/weeklyContest';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { createSampleContest, enterSampleRecipe } from '@tarelka/dev-server/sampleCommunity';
import {
  MODERATOR_ONLY,
  NOT_BLOCKED,
  OWNER_ONLY,
  SIGNED_IN,
  type AuthorizationRow,
} from '../expectations';

async function prepareContest({ server }) {
  return { params: { id: await createSampleContest(server.context) } };
}

async function prepareChoice(actors) {
  const { params } = await prepareContest(actors);
  return { params, body: { entryId: (await enterSampleRecipe(actors.owner, params.id)).id } };
}

async function prepareEntry(actors) {
  return { params: (await prepareChoice(actors)).params };
}

export const rows: AuthorizationRow[] = [
  { route: 'GET /contests', expected: SIGNED_IN },
  { route: 'GET /contest-winners', expected: SIGNED_IN },
  { route: 'GET /contests/:id', expected: SIGNED_IN, prepareRequest: prepareContest },
  { route: 'GET /contests/:id/entries', expected: SIGNED_IN, prepareRequest: prepareEntry },
  {
    route: 'POST /contests/:id/entries',
    expected: OWNER_ONLY,
    async prepareRequest(actors) {
      const [recipeId] = await actors.owner.saveRecords('recipes', [createSampleRecipe()]);
      return { ...(await prepareContest(actors)), body: { type: 'recipe', recipeId } };
    },
  },
  {
    route: 'PUT /contests/:id/vote',
    expected: { ...NOT_BLOCKED, owner: 403 },
    prepareRequest: prepareChoice,
  },
  {
    route: 'POST /moderation/contests',
    expected: MODERATOR_ONLY,
    prepareRequest: () => ({ body: createWeeklyContest('2100-01-04') }),
  },
  {
    route: 'DELETE /moderation/contests/:id',
    expected: MODERATOR_ONLY,
    prepareRequest: prepareContest,
  },
  {
    route: 'GET /moderation/contests/:id/entries',
    expected: MODERATOR_ONLY,
    prepareRequest: prepareEntry,
  },
  {
    route: 'PUT /moderation/contests/:id/winner',
    expected: MODERATOR_ONLY,
    prepareRequest: prepareChoice,
  },
];
