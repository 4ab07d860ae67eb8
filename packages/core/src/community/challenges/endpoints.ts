import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema, idParamsSchema } from '../../platform/api/endpoint';
import { createPageSchema, pageQuerySchema } from '../../platform/api/paging';
import { localDateSchema } from '../../platform/common/dates';
import { memberSchema } from '../feed/member';
import {
  challengeDefinitionSchema,
  challengeSchema,
  LATE_SYNC_DAY_COUNT,
  MAX_CHALLENGE_DAY_COUNT,
} from './challenge';

/** Live topic: the recipient's progress changed. `id` names a challenge that this completed. */
export const CHALLENGES_TOPIC = 'challenges';
export const MAX_STEP_DAY_COUNT = MAX_CHALLENGE_DAY_COUNT + LATE_SYNC_DAY_COUNT;

const challengeRoute = {
  access: 'user',
  params: idParamsSchema,
  response: challengeSchema,
} as const;

export const listChallengesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/challenges',
  summary: 'List the current and upcoming challenges, and recent ones that the user joined',
  access: 'user',
  response: z.object({ items: z.array(challengeSchema) }),
});

export const getChallengeEndpoint = defineEndpoint({
  ...challengeRoute,
  method: 'GET',
  path: '/challenges/:id',
  summary: 'Read a challenge and the progress of the user',
});

export const joinChallengeEndpoint = defineEndpoint({
  ...challengeRoute,
  method: 'PUT',
  path: '/challenges/:id/participation',
  summary: 'Join a challenge; records from its start date on count',
});

export const leaveChallengeEndpoint = defineEndpoint({
  ...challengeRoute,
  method: 'DELETE',
  path: '/challenges/:id/participation',
  summary: 'Leave a challenge that the user has not completed',
});

const participantSchema = memberSchema.extend({ percent: z.int() });
export type Participant = z.infer<typeof participantSchema>;

export const listParticipantsEndpoint = defineEndpoint({
  ...challengeRoute,
  method: 'GET',
  path: '/challenges/:id/participants',
  summary: 'List the participants and their percentage of the goal, newest first',
  query: pageQuerySchema,
  response: createPageSchema(participantSchema),
});

export const reportStepsEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/challenge-steps',
  summary: 'Report daily step totals; dates outside the joined step challenges are discarded',
  access: 'user',
  body: z.object({
    days: z
      .array(z.object({ date: localDateSchema, value: z.number().min(0).max(1_000_000) }))
      .max(MAX_STEP_DAY_COUNT),
  }),
  response: emptyResponseSchema,
});

export const createChallengeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/moderation/challenges',
  summary: 'Create a challenge',
  access: 'moderator',
  body: challengeDefinitionSchema,
  response: challengeSchema,
});

export const deleteChallengeEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/moderation/challenges/:id',
  summary: 'Delete a one-off challenge that has no participants',
  access: 'moderator',
  params: idParamsSchema,
  response: emptyResponseSchema,
});
