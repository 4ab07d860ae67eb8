import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { FastifyInstance } from 'fastify';
import type { TestUser } from '../testUser';

export const SEEDED_DAY_COUNT = 60;

export interface SeedContext {
  server: FastifyInstance;
  today: LocalDate;
  /** The account with `SEEDED_DAY_COUNT` days of data. */
  demoUser: TestUser;
  secondUser: TestUser;
  moderator: TestUser;
}
