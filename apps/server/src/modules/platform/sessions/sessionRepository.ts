import { createHash, randomBytes } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import { sessions, type users } from './tables';

/** The caller's account as it was when the request arrived. */
export type SessionUser = Omit<typeof users.$inferSelect, 'createdAt' | 'householdJoinedAt'> & {
  tokenHash: string;
};

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

const selectSessionUser = prepareQuery<SessionUser>(`
  select u.id, u.email, u.name, u.role, u.points, u.premium_until as "premiumUntil",
    u.household_id as "householdId", u.time_zone as "timeZone", u.terms_accepted as "termsAccepted",
    u.ai_consent as "aiConsent", s.token_hash as "tokenHash"
  from sessions s join users u on u.id = s.user_id where s.token_hash = $1`);

export async function findSessionUser(
  database: Database,
  token: string,
): Promise<SessionUser | null> {
  const [user] = await selectSessionUser(database, [hashToken(token)]);
  return user ?? null;
}

/** Returns a new bearer token; only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.insert(sessions).values({ tokenHash: hashToken(token), userId, createdAt: now });
  return token;
}

export async function revokeSessions(
  database: Database,
  user: SessionUser,
  selection: 'current' | 'others',
): Promise<void> {
  const compareHash = selection === 'current' ? eq : ne;
  await database
    .delete(sessions)
    .where(and(eq(sessions.userId, user.id), compareHash(sessions.tokenHash, user.tokenHash)));
}
