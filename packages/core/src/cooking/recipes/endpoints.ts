import { z } from 'zod';
import { defineEndpointTask } from '../../account/ai/aiService';
import { defineEndpoint, emptyResponseSchema } from '../../platform/api/endpoint';
import { languageSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { recipeContentSchema, recipeIdSchema } from './recipe';
import { ingredientChangeSchema } from './recipeChanges';

const recipeLinkRoute = {
  path: '/recipes/:id/link',
  access: 'user',
  params: z.object({ id: recipeIdSchema }),
  response: z.object({ url: z.string().nullable() }),
} as const;
const codeParamsSchema = z.object({ code: createTextSchema(100) });

export const getRecipeLinkEndpoint = defineEndpoint({
  ...recipeLinkRoute,
  method: 'GET',
  summary: 'Read the share link that the user made for a recipe',
});

export const createRecipeLinkEndpoint = defineEndpoint({
  ...recipeLinkRoute,
  method: 'PUT',
  summary: 'Create the share link of a recipe, or return the existing one',
  /** `language` selects the text of a bundled recipe. */
  body: z.object({ language: languageSchema }),
  response: z.object({ url: z.string() }),
});

export const revokeRecipeLinkEndpoint = defineEndpoint({
  ...recipeLinkRoute,
  method: 'DELETE',
  summary: 'Revoke the share link of a recipe',
});

const memberLinkSchema = z.object({ userId: z.uuid(), url: z.string() });
export type MemberLink = z.infer<typeof memberLinkSchema>;

export const listMemberLinksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/recipes/:id/member-links',
  summary: 'List the share links that other household members made to a recipe of the user',
  access: 'user',
  params: recipeLinkRoute.params,
  response: z.object({ links: z.array(memberLinkSchema) }),
});

export const revokeMemberLinkEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/recipes/:id/member-links/:userId',
  summary: 'Revoke the share link that another household member made to a recipe of the user',
  access: 'user',
  params: recipeLinkRoute.params.extend({ userId: z.uuid() }),
  response: emptyResponseSchema,
});

const sharedRecipeSchema = z.object({
  content: recipeContentSchema,
  photoUrls: z.array(z.string()),
});
export type SharedRecipe = z.infer<typeof sharedRecipeSchema>;

export const getSharedRecipeEndpoint = defineEndpoint({
  method: 'GET',
  path: '/recipe-links/:code',
  summary: 'Read the recipe behind a share link',
  access: 'public',
  params: codeParamsSchema,
  response: sharedRecipeSchema,
});

export const copySharedRecipeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/recipe-links/:code/copy',
  summary: 'Read a shared recipe for saving, and keep access to its photos',
  access: 'user',
  params: codeParamsSchema,
  response: recipeContentSchema,
});

export const translateRecipeTask = defineEndpointTask({
  name: 'translate-recipe',
  summary: 'Translate a recipe, keeping its quantities and matches',
  input: z.object({ recipe: recipeContentSchema, language: languageSchema }),
  output: recipeContentSchema,
});

export const lightenRecipeTask = defineEndpointTask({
  name: 'lighten-recipe',
  summary: 'Propose ingredient changes that lower the energy and respect the avoid list',
  input: z.object({ recipe: recipeContentSchema }),
  output: z.object({ changes: z.array(ingredientChangeSchema) }),
});
