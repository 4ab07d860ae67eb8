import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema, idParamsSchema } from '../../platform/api/endpoint';
import { createPageSchema, pageQuerySchema } from '../../platform/api/paging';
import { postSchema, recipePostInputSchema } from '../feed/post';
import { contestDefinitionSchema, contestSchema, entrySchema } from './contest';

const contestRoute = {
  access: 'user',
  params: idParamsSchema,
  response: emptyResponseSchema,
} as const;
const entryChoiceSchema = z.object({ entryId: z.uuid() });

export const listContestsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/contests',
  summary: 'List the contests that are upcoming, open or waiting for a winner',
  access: 'user',
  response: z.object({ items: z.array(contestSchema) }),
});

export const listWinnersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/contest-winners',
  summary: 'List the decided contests, newest first',
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(contestSchema),
});

export const getContestEndpoint = defineEndpoint({
  ...contestRoute,
  method: 'GET',
  path: '/contests/:id',
  summary: 'Read a contest',
  response: contestSchema,
});

export const listEntriesEndpoint = defineEndpoint({
  ...contestRoute,
  method: 'GET',
  path: '/contests/:id/entries',
  summary: 'List the entries of a contest, newest first',
  query: pageQuerySchema,
  response: createPageSchema(entrySchema),
});

export const enterContestEndpoint = defineEndpoint({
  ...contestRoute,
  method: 'POST',
  path: '/contests/:id/entries',
  summary: 'Publish an own recipe as a post and enter it',
  body: recipePostInputSchema,
  response: postSchema,
});

export const castVoteEndpoint = defineEndpoint({
  ...contestRoute,
  method: 'PUT',
  path: '/contests/:id/vote',
  summary: 'Cast or move the one vote of the user',
  body: entryChoiceSchema,
});

export const createContestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/moderation/contests',
  summary: 'Create a contest',
  access: 'moderator',
  body: contestDefinitionSchema,
  response: contestSchema,
});

export const deleteContestEndpoint = defineEndpoint({
  ...contestRoute,
  method: 'DELETE',
  path: '/moderation/contests/:id',
  summary: 'Delete a one-off contest that has no entries',
  access: 'moderator',
});

export const listStandingsEndpoint = defineEndpoint({
  ...listEntriesEndpoint,
  path: '/moderation/contests/:id/entries',
  summary: 'List the entries of a contest for judging, most votes first',
  access: 'moderator',
});

export const pickWinnerEndpoint = defineEndpoint({
  ...contestRoute,
  method: 'PUT',
  path: '/moderation/contests/:id/winner',
  summary: 'Pick the winner, which closes the contest and grants the prize',
  access: 'moderator',
  body: entryChoiceSchema,
});
