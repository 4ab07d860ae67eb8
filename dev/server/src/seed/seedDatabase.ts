import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { users } from '@tarelka/server/modules/platform/sessions/tables';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { saveSampleLabel, SHARED_SAMPLE_BARCODE } from '../sampleLabels';
import { createTestUser } from '../testUser';
import { seedCommunity } from './seedCommunity';
import type { SeedContext } from './seedContext';
import { seedDiary } from './seedDiary';
import { seedLabel } from './seedLabel';
import { seedPlanning } from './seedPlanning';
import { seedProducts } from './seedProducts';
import { seedProgress } from './seedProgress';
import { seedRecipes } from './seedRecipes';
import { seedRewards } from './seedRewards';
import { seedWorkouts } from './seedWorkouts';

export const TEST_LOGINS = {
  demoUser: { email: 'anna@tarelka.test', description: '60 days of data' },
  secondUser: { email: 'boris@tarelka.test', description: 'a profile and an empty diary' },
  moderator: { email: 'moderator@tarelka.test', description: 'can open the admin view' },
};

/** Fills a new development database; one that has the demo user is left alone. */
export async function seedDatabase(server: FastifyInstance): Promise<void> {
  const { database, clock } = server.context;
  if ((await database.$count(users, eq(users.email, TEST_LOGINS.demoUser.email))) > 0) return;
  const seed: SeedContext = {
    server,
    today: getLocalDate(clock.getTime()),
    demoUser: await createTestUser(server, {
      email: TEST_LOGINS.demoUser.email,
      name: 'Anna',
      profile: { goal: 'lose' },
      deviceName: 'Google Pixel 9',
      termsAccepted: true,
    }),
    secondUser: await createTestUser(server, {
      email: TEST_LOGINS.secondUser.email,
      name: 'Boris',
      deviceName: 'iPhone',
      termsAccepted: true,
      profile: { sex: 'male', heightCm: 181, weightKg: 84 },
    }),
    moderator: await createTestUser(server, {
      email: TEST_LOGINS.moderator.email,
      name: 'Maria',
      deviceName: 'Firefox',
      termsAccepted: true,
      role: 'moderator',
    }),
  };
  await seedProducts(database);
  await saveSampleLabel(seed.secondUser, SHARED_SAMPLE_BARCODE);
  await seedDiary(seed);
  await seedLabel(seed);
  await seedRecipes(seed);
  await seedPlanning(seed);
  await seedWorkouts(seed);
  await seedProgress(seed);
  await seedCommunity(seed);
  await seedRewards(seed);
}
