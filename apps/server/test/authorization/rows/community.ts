import {
  createCommentEndpoint,
  createPostEndpoint,
} from '@tarelka/core/community/feed/postEndpoints';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { createSamplePost } from '@tarelka/dev-server/sampleCommunity';
import { NOT_BLOCKED, OWNER_ONLY, SIGNED_IN, type AuthorizationRow } from '../expectations';

const REPORT = { reason: 'spam' };
const OTHER_USERS = { ...SIGNED_IN, owner: 400 };

const targetPost =
  (body?) =>
  async ({ owner }) => ({ params: await createSamplePost(owner), body });
const targetOwner =
  (body?) =>
  ({ owner }) => ({ params: owner, body });
const targetComment =
  (body?) =>
  async ({ owner }) => ({
    params: await owner.callEndpoint(createCommentEndpoint, {
      params: await createSamplePost(owner),
      body: { body: 'Tasty' },
    }),
    body,
  });

async function prepareRecipePost({ owner }) {
  return {
    params: await owner.callEndpoint(createPostEndpoint, {
      body: { type: 'recipe', recipeId: 'borscht' },
    }),
  };
}

async function preparePostedRecipe({ owner }) {
  const [id] = await owner.saveRecords('recipes', [createSampleRecipe()]);
  await owner.callEndpoint(createPostEndpoint, { body: { type: 'recipe', recipeId: id } });
  return { params: { id } };
}

export const rows: AuthorizationRow[] = [
  { route: 'GET /posts', expected: SIGNED_IN, prepareRequest: targetPost() },
  { route: 'GET /saved-posts', expected: SIGNED_IN },
  {
    route: 'POST /posts',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { type: 'text', body: 'Hello' } }),
  },
  { route: 'GET /posts/:id', expected: NOT_BLOCKED, prepareRequest: targetPost() },
  {
    route: 'PATCH /posts/:id',
    expected: OWNER_ONLY,
    prepareRequest: targetPost({ body: 'Edited' }),
  },
  { route: 'DELETE /posts/:id', expected: OWNER_ONLY, prepareRequest: targetPost() },
  {
    route: 'PUT /posts/:id/reactions',
    expected: NOT_BLOCKED,
    prepareRequest: targetPost({ reaction: 'like', isSet: true }),
  },
  { route: 'POST /posts/:id/reports', expected: OTHER_USERS, prepareRequest: targetPost(REPORT) },
  { route: 'GET /posts/:id/recipe', expected: NOT_BLOCKED, prepareRequest: prepareRecipePost },
  {
    route: 'POST /posts/:id/recipe/copy',
    expected: NOT_BLOCKED,
    prepareRequest: prepareRecipePost,
  },
  ...['GET', 'PUT', 'DELETE'].map((method) => ({
    route: `${method} /recipes/:id/publication`,
    expected: OWNER_ONLY,
    prepareRequest: preparePostedRecipe,
  })),
  { route: 'GET /posts/:id/comments', expected: NOT_BLOCKED, prepareRequest: targetPost() },
  {
    route: 'POST /posts/:id/comments',
    expected: NOT_BLOCKED,
    prepareRequest: targetPost({ body: 'Tasty' }),
  },
  {
    route: 'PATCH /comments/:id',
    expected: OWNER_ONLY,
    prepareRequest: targetComment({ body: 'Edited' }),
  },
  { route: 'DELETE /comments/:id', expected: OWNER_ONLY, prepareRequest: targetComment() },
  {
    route: 'POST /comments/:id/reports',
    expected: OTHER_USERS,
    prepareRequest: targetComment(REPORT),
  },
  { route: 'GET /users/:id', expected: NOT_BLOCKED, prepareRequest: targetOwner() },
  {
    route: 'PUT /users/:id/block',
    expected: OTHER_USERS,
    prepareRequest: targetOwner({ isBlocked: true }),
  },
  { route: 'POST /users/:id/reports', expected: OTHER_USERS, prepareRequest: targetOwner(REPORT) },
  { route: 'GET /community/overview', expected: SIGNED_IN },
  { route: 'GET /community/blocks', expected: SIGNED_IN },
  {
    route: 'PATCH /community/profile',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { name: 'Sam' } }),
  },
  { route: 'GET /notifications', expected: SIGNED_IN },
  {
    route: 'PUT /notifications/read',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { latestId: '1' } }),
  },
];
