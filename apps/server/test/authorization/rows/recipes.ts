import { createRecipeLinkEndpoint } from '@tarelka/core/cooking/recipes/endpoints';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { addHouseholdMember } from '@tarelka/dev-server/samplePlans';
import { OWNER_ONLY, PUBLIC, SIGNED_IN, type AuthorizationRow } from '../expectations';

const recipe = createSampleRecipe();
const RECIPE_TEXT =
  'Omelet\nIngredients\n2 eggs\n10 g butter\nMethod\nBeat the eggs and fry them in the butter.';

async function prepareRecipe({ owner }) {
  const [id] = await owner.saveRecords('recipes', [recipe]);
  return { params: { id }, body: { language: 'en' } };
}

async function prepareLink(actors) {
  const request = await prepareRecipe(actors);
  const { url } = await actors.owner.callEndpoint(createRecipeLinkEndpoint, request);
  return { params: { ...request.params, code: url.split('/').at(-1) } };
}

async function prepareMemberLink({ owner, member }) {
  await addHouseholdMember(owner, member);
  const [id] = await owner.saveRecords('recipes', [recipe], 'household');
  await member.callEndpoint(createRecipeLinkEndpoint, { params: { id }, body: { language: 'en' } });
  return { params: { id, userId: member.id } };
}

export const rows: AuthorizationRow[] = [
  // Each caller reads and revokes only the link that they made.
  { route: 'GET /recipes/:id/link', expected: SIGNED_IN, prepareRequest: prepareLink },
  { route: 'DELETE /recipes/:id/link', expected: SIGNED_IN, prepareRequest: prepareLink },
  { route: 'PUT /recipes/:id/link', expected: OWNER_ONLY, prepareRequest: prepareRecipe },
  // The list is empty for everyone but the author.
  {
    route: 'GET /recipes/:id/member-links',
    expected: SIGNED_IN,
    prepareRequest: prepareMemberLink,
  },
  {
    route: 'DELETE /recipes/:id/member-links/:userId',
    expected: OWNER_ONLY,
    prepareRequest: prepareMemberLink,
  },
  { route: 'GET /recipe-links/:code', expected: PUBLIC, prepareRequest: prepareLink },
  { route: 'POST /recipe-links/:code/copy', expected: SIGNED_IN, prepareRequest: prepareLink },
  { route: 'GET /link/recipe/:code', expected: PUBLIC, prepareRequest: prepareLink },
  {
    route: 'POST /ai/translate-recipe',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { recipe, language: 'ru' } }),
  },
  {
    route: 'POST /ai/lighten-recipe',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { recipe } }),
  },
  {
    route: 'POST /ai/import-recipe',
    expected: SIGNED_IN,
    prepareRequest: () => ({ body: { text: RECIPE_TEXT } }),
  },
];
