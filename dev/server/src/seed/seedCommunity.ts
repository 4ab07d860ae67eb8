import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { joinChallengeEndpoint } from '@tarelka/core/community/challenges/endpoints';
import { castVoteEndpoint, pickWinnerEndpoint } from '@tarelka/core/community/contests/endpoints';
import { createWeeklyContest } from '@tarelka/core/community/contests/weeklyContest';
import { createMealCard, type MealCard } from '@tarelka/core/community/feed/cards';
import {
  createCommentEndpoint,
  createPostEndpoint,
  setPostReactionEndpoint,
} from '@tarelka/core/community/feed/postEndpoints';
import { decideReportsEndpoint } from '@tarelka/core/community/moderation/endpoints';
import { reportEndpoints } from '@tarelka/core/community/moderation/report';
import { recipeContentSchema, type RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import { createFoodDraft } from '@tarelka/core/diary/entries/entry';
import { parseMeal } from '@tarelka/core/food/parsing/parseMeal';
import { HOUR_MS } from '@tarelka/core/platform/common/clock';
import { addDays } from '@tarelka/core/platform/common/dates';
import {
  createMembers,
  createSampleChallenge,
  createSampleContest,
  createSampleGroup,
  createSamplePost,
  enterSampleRecipe,
  sendSampleMessage,
  uploadSamplePhoto,
} from '../sampleCommunity';
import type { TestUser } from '../testUser';
import type { SeedContext } from './seedContext';

type CommunitySeed = SeedContext & Record<'olga' | 'daniel' | 'priya', TestUser>;

const PHOTO_WIDTH_PIXELS = 800;

let writeAgeMs = 0;

/** Dates the following writes `hourCount` hours before now. */
function setAgeHours(hourCount: number): void {
  writeAgeMs = hourCount * HOUR_MS;
}

function copyBundledRecipe(recipeId: string): RecipeContent {
  return recipeContentSchema.parse(loadBundledRecipes('en').find(({ id }) => id === recipeId));
}

function parseLunchCard(text: string): MealCard {
  const { items } = parseMeal(text, { catalog: loadCatalog(), language: 'en' });
  const card = createMealCard(
    items.map(({ food, amount }) => ({ ...createFoodDraft(food, amount), meal: 'lunch' })),
    'lunch',
  );
  if (!card) throw new Error(`text "${text}" names no catalog food`);
  return card;
}

async function seedContests({
  server,
  today,
  demoUser,
  secondUser,
  moderator,
  olga,
  daniel,
  priya,
}: CommunitySeed): Promise<void> {
  const { startsAt, endsAt, ...weeklyFields } = createWeeklyContest(today);
  setAgeHours(190.3);
  const decidedId = await createSampleContest(server.context, weeklyFields);
  const winner = await enterSampleRecipe(olga, decidedId, copyBundledRecipe('borscht'));
  const choice = { params: { id: decidedId }, body: { entryId: winner.id } };
  for (const voter of [demoUser, daniel, priya]) await voter.callEndpoint(castVoteEndpoint, choice);
  setAgeHours(74.6);
  await moderator.callEndpoint(pickWinnerEndpoint, choice);

  setAgeHours(49.2);
  const battleId = await createSampleContest(server.context);
  await enterSampleRecipe(daniel, battleId, copyBundledRecipe('avocado-egg-toast'));
  setAgeHours(31.7);
  const entry = await enterSampleRecipe(priya, battleId, copyBundledRecipe('baked-apple-oats'));
  await secondUser.callEndpoint(castVoteEndpoint, {
    params: { id: battleId },
    body: { entryId: entry.id },
  });
}

async function seedChallenge({
  server,
  today,
  demoUser,
  olga,
  daniel,
}: CommunitySeed): Promise<void> {
  setAgeHours(22.4);
  const id = await createSampleChallenge(server.context, {
    startDate: addDays(today, -2),
    endDate: addDays(today, 4),
  });
  for (const [member, ml] of [
    [olga, 1500],
    [daniel, 2250],
  ] as const) {
    const dates = [addDays(today, -2), addDays(today, -1)];
    await member.saveRecords(
      'waterLogs',
      dates.map((date) => ({ date, ml, createdAt: `${date}T12:00:00.000Z` })),
    );
  }
  for (const member of [olga, daniel, demoUser])
    await member.callEndpoint(joinChallengeEndpoint, { params: { id } });
  await daniel.callEndpoint(createPostEndpoint, {
    body: {
      type: 'progress',
      body: 'A bottle on my desk does most of the work.',
      card: { kind: 'challenge', id },
    },
  });
}

async function seedFeed({
  server,
  moderator,
  demoUser,
  secondUser,
  olga,
  daniel,
  priya,
}: CommunitySeed): Promise<void> {
  setAgeHours(8.9);
  const { id } = await createSamplePost(
    demoUser,
    'What do you take to work when there’s no microwave?',
  );
  setAgeHours(8.3);
  await olga.callEndpoint(createCommentEndpoint, {
    params: { id },
    body: { body: 'Гречка с курицей и огурцом. Вкусно даже холодной.' },
  });
  setAgeHours(6.8);
  await priya.callEndpoint(createCommentEndpoint, {
    params: { id },
    body: { body: 'Chickpea salad. Keep the dressing in its own jar.' },
  });
  for (const member of [daniel, secondUser])
    await member.callEndpoint(setPostReactionEndpoint, {
      params: { id },
      body: { reaction: 'like', isSet: true },
    });
  setAgeHours(5.1);
  await olga.callEndpoint(createPostEndpoint, {
    body: {
      type: 'progress',
      body: 'Первая неделя без пропусков!',
      card: {
        kind: 'summary',
        dayCount: 7,
        values: { loggedDays: 7, averageProtein: 92, averageWaterMl: 1500, activeMinutes: 165 },
      },
    },
  });
  setAgeHours(2.6);
  await priya.callEndpoint(createPostEndpoint, {
    body: {
      type: 'mealCard',
      body: 'Fifteen minutes, one pan.',
      card: parseLunchCard('140 g salmon, 150 g rice, 120 g broccoli'),
    },
  });
  setAgeHours(0.7);
  await createSamplePost(daniel, 'Cooked once on Sunday, and lunch is sorted until Thursday.', [
    await uploadSamplePhoto(server.context, daniel, PHOTO_WIDTH_PIXELS),
  ]);

  setAgeHours(0.4);
  const [spammer] = await createMembers(server, 'Miracle Tea');
  const spam = await createSamplePost(
    spammer,
    'Lose 10 kg in a week with our tea. Message us for a discount!',
  );
  for (const [reporter, reason] of [
    [olga, 'spam'],
    [daniel, 'spam'],
    [priya, 'harmful'],
  ] as const)
    await reporter.callEndpoint(reportEndpoints.post, {
      params: { id: spam.id },
      body: { reason },
    });

  const { id: targetId } = await createSamplePost(
    spammer,
    'Two packs for the price of one, today only!',
  );
  await olga.callEndpoint(reportEndpoints.post, {
    params: { id: targetId },
    body: { reason: 'spam' },
  });
  await moderator.callEndpoint(decideReportsEndpoint, {
    body: { decision: 'remove', targetType: 'post', targetId },
  });
}

async function seedGroups({
  demoUser,
  secondUser,
  olga,
  daniel,
  priya,
}: CommunitySeed): Promise<void> {
  setAgeHours(120);
  await createSampleGroup(daniel, [priya], {
    name: 'Easy runners',
    description: 'Slow miles and what we eat after them.',
    iconId: 'sneaker',
    isPublic: true,
  });
  await createSampleGroup(olga, [secondUser], {
    name: 'Домашние супы',
    description: 'Рецепты и советы на каждый день.',
    iconId: 'soup',
    isPublic: true,
  });
  const { id } = await createSampleGroup(demoUser, [secondUser, priya, daniel], {
    description: 'Packed lunches that survive the commute.',
  });
  setAgeHours(3.2);
  await sendSampleMessage(demoUser, id, 'What’s in your lunchbox today?');
  setAgeHours(2.9);
  await sendSampleMessage(
    priya,
    id,
    '',
    parseLunchCard('120 g chicken breast, 180 g buckwheat, 1 cucumber'),
  );
  setAgeHours(1.3);
  await sendSampleMessage(secondUser, id, '', { kind: 'sticker', stickerId: 'delicious' });
  await sendSampleMessage(secondUser, id, 'Borrowing that idea for tomorrow.');
}

export async function seedCommunity(seedContext: SeedContext): Promise<void> {
  const [olga, daniel, priya] = await createMembers(seedContext.server, 'Ольга', 'Daniel', 'Priya');
  const { context } = seedContext.server;
  const { clock } = context;
  context.clock = { getTime: () => clock.getTime() - writeAgeMs };
  for (const seedSubject of [seedContests, seedChallenge, seedFeed, seedGroups])
    await seedSubject({ ...seedContext, olga, daniel, priya });
  context.clock = clock;
}
