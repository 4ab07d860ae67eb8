import { randomUUID } from 'node:crypto';
import type { ChallengeDefinition } from '@tarelka/core/community/challenges/challenge';
import type { ContestDefinition } from '@tarelka/core/community/contests/contest';
import { enterContestEndpoint } from '@tarelka/core/community/contests/endpoints';
import type { Post } from '@tarelka/core/community/feed/post';
import { createPostEndpoint } from '@tarelka/core/community/feed/postEndpoints';
import {
  acceptGroupInviteEndpoint,
  createGroupEndpoint,
  getInviteLinkEndpoint,
  sendMessageEndpoint,
} from '@tarelka/core/community/groups/endpoints';
import type { GroupSettings, MessageAttachment } from '@tarelka/core/community/groups/group';
import type { SavedRecipeValues } from '@tarelka/core/cooking/recipes/recipe';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { addDays, formatInstant, getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { challenges } from '@tarelka/server/modules/community/challenges/tables';
import { convertDefinitionToRow } from '@tarelka/server/modules/community/contests/service';
import { contests } from '@tarelka/server/modules/community/contests/tables';
import { saveImage } from '@tarelka/server/modules/platform/media/service';
import type { ServerContext } from '@tarelka/server/serverModule';
import type { FastifyInstance } from 'fastify';
import { createSamplePhoto } from './samplePhoto';
import { createTestUser, type TestUser } from './testUser';

/** Creates one user who may post for each name. */
export function createMembers<const Names extends readonly string[]>(
  server: FastifyInstance,
  ...names: Names
): Promise<{ [Index in keyof Names]: TestUser }> {
  return Promise.all(
    names.map((name) => createTestUser(server, { name, termsAccepted: true })),
  ) as Promise<{ [Index in keyof Names]: TestUser }>;
}

export async function uploadSamplePhoto(
  context: ServerContext,
  owner: TestUser,
  widthPixels = 40,
): Promise<string> {
  return saveImage(context, owner.id, await createSamplePhoto(widthPixels));
}

export function createSamplePost(
  author: TestUser,
  body = 'Soup for lunch again',
  mediaIds: string[] = [],
): Promise<Post> {
  return author.callEndpoint(createPostEndpoint, { body: { type: 'text', body, mediaIds } });
}

/** Creates a group, by default a private one, and lets `members` join through its invite link. */
export async function createSampleGroup(
  owner: TestUser,
  members: readonly TestUser[] = [],
  settings: Partial<GroupSettings> = {},
): Promise<{ id: string; code: string }> {
  const { id } = await owner.callEndpoint(createGroupEndpoint, {
    body: { name: 'Lunch club', description: '', iconId: 'salad', isPublic: false, ...settings },
  });
  const { url } = await owner.callEndpoint(getInviteLinkEndpoint, { params: { id } });
  const code = url.slice(url.lastIndexOf('/') + 1);
  for (const member of members)
    await member.callEndpoint(acceptGroupInviteEndpoint, { params: { code } });
  return { id, code };
}

/** Returns the id of the message. */
export async function sendSampleMessage(
  author: TestUser,
  groupId: string,
  body: string,
  attachment: MessageAttachment | null = null,
): Promise<string> {
  const id = randomUUID();
  await author.callEndpoint(sendMessageEndpoint, {
    params: { id: groupId },
    body: { id, body, attachment },
  });
  return id;
}

/** Stores a challenge that started two days ago and lasts a week. Returns its id. */
export async function createSampleChallenge(
  { database, clock }: ServerContext,
  overrides: Partial<ChallengeDefinition> = {},
): Promise<string> {
  const id = randomUUID();
  const today = getLocalDate(clock.getTime());
  await database
    .insert(challenges)
    .values({
      id,
      title: { en: 'A glass with every meal', ru: 'Стакан воды к каждой еде' },
      description: {
        en: 'Pour it before you sit down.',
        ru: 'Налейте воду, прежде чем сесть за стол.',
      },
      goalType: 'water',
      goalValue: 10_000,
      startDate: addDays(today, -2),
      endDate: addDays(today, 4),
      ...overrides,
    });
  return id;
}

/** Stores an open contest, by default a battle. Returns its id. */
export async function createSampleContest(
  { database, clock }: ServerContext,
  overrides: Partial<ContestDefinition> = {},
): Promise<string> {
  const id = randomUUID();
  const timeMs = clock.getTime();
  const definition: ContestDefinition = {
    kind: 'battle',
    title: { en: 'Breakfast battle', ru: 'Битва завтраков' },
    description: {
      en: 'Two cooks, one breakfast each. Which would you make?',
      ru: 'Два кулинара, по одному завтраку. Какой приготовили бы вы?',
    },
    prizeMonthCount: 1,
    startsAt: formatInstant(timeMs - DAY_MS),
    endsAt: formatInstant(timeMs + 5 * DAY_MS),
    ...overrides,
  };
  await database
    .insert(contests)
    .values({ ...convertDefinitionToRow(definition, new Date(timeMs)), id });
  return id;
}

export async function enterSampleRecipe(
  author: TestUser,
  contestId: string,
  overrides: Partial<SavedRecipeValues> = {},
): Promise<Post> {
  const recipeId = randomUUID();
  await author.saveRecords('recipes', [{ ...createSampleRecipe(overrides), id: recipeId }]);
  return author.callEndpoint(enterContestEndpoint, {
    params: { id: contestId },
    body: { type: 'recipe', recipeId },
  });
}
