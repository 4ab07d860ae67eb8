import { computeKeyedHash } from '@tarelka/server/modules/account/auth/service';
import { randomUUID } from 'node:crypto';
import type { Profile } from '@tarelka/core/account/profile/profile';
import { bodyProfileSchema } from '@tarelka/core/diary/targets/targetInputs';
import {
  buildEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@tarelka/core/platform/api/endpoint';
import { ApiError, errorResponseSchema } from '@tarelka/core/platform/api/errors';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { MAX_PUSH_RECORD_COUNT } from '@tarelka/core/platform/sync/protocol';
import { type RecordInput, type TableName } from '@tarelka/core/platform/sync/registry';
import type { ScopeKind } from '@tarelka/core/platform/sync/tableDefinition';
import { syncRegistry } from '@tarelka/core/shell/syncRegistry/syncRegistry';
import { SAMPLE_PROFILE } from '@tarelka/dev-fakes/sampleRecords/profile';
import { runTransaction } from '@tarelka/server/database/connection';
import { findOrCreateUser } from '@tarelka/server/modules/account/auth/userRepository';
import { premiumGrants } from '@tarelka/server/modules/account/premium/tables';
import {
  createSession,
  findSessionUser,
  type SessionUser,
} from '@tarelka/server/modules/platform/sessions/sessionRepository';
import { users } from '@tarelka/server/modules/platform/sessions/tables';
import {
  writeRecords,
  type RecordWrite,
} from '@tarelka/server/modules/platform/sync/serverRecords';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

const TARGET_HISTORY_DAY_COUNT = 90;
const DISTANT_FUTURE = new Date('3000-01-01');

export interface TestUserOptions extends Partial<
  Pick<
    typeof users.$inferInsert,
    'email' | 'name' | 'role' | 'timeZone' | 'termsAccepted' | 'aiConsent' | 'premiumUntil'
  >
> {
  /** Overrides of the sample profile; null leaves the account before onboarding. */
  profile?: Partial<Profile> | null;
  /** Without a device name the session never expires, so that a test can advance the clock by years. */
  deviceName?: string;
}

/** A signed-in account for seeds, tests and benchmarks. */
export interface TestUser {
  id: string;
  email: string;
  token: string;
  getSessionUser(): Promise<SessionUser>;
  /** Calls the server in process; a failure rejects with ApiError. */
  callEndpoint<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
    headers?: Record<string, string>,
  ): Promise<EndpointResponse<Definition>>;
  /** Stores synced records as if a device had pushed them. Returns their ids. */
  saveRecords<Table extends TableName>(
    table: Table,
    records: readonly (RecordInput<Table> & { id?: string; deleted?: boolean })[],
    scope?: ScopeKind,
  ): Promise<string[]>;
}

function buildTestUser(
  server: FastifyInstance,
  id: string,
  email: string,
  token: string,
): TestUser {
  const { context } = server;

  async function getSessionUser(): Promise<SessionUser> {
    const user = await findSessionUser(context.database, token, context.clock.getTime());
    if (!user) throw new Error(`session of ${email} was revoked`);
    return user;
  }

  return {
    id,
    email,
    token,
    getSessionUser,
    async callEndpoint(endpoint, input, headers) {
      const { params, query = {}, body } = input as Record<string, object | undefined>;
      const response = await server.inject({
        method: endpoint.method,
        url: buildEndpointPath(endpoint, params),
        query: Object.fromEntries(
          Object.entries(query).filter(([, value]) => value !== undefined && value !== null),
        ),
        body,
        headers: { authorization: `Bearer ${token}`, ...headers },
      });
      if (response.statusCode === 200) return response.json<never>();
      const { code, message } = errorResponseSchema.parse(response.json()).error;
      throw new ApiError(response.statusCode, code, message);
    },
    async saveRecords(table, records, scope = syncRegistry.tables[table].scopes[0]) {
      const user = await getSessionUser();
      const scopeId = scope === 'user' ? user.id : user.householdId;
      const writes = records.map((record) => {
        const { id = syncRegistry.deriveId(scopeId, table, record) ?? randomUUID(), ...values } =
          record;
        return { table, scopeId, id, values } as unknown as RecordWrite;
      });
      for (const chunk of splitIntoChunks(writes, MAX_PUSH_RECORD_COUNT)) {
        await runTransaction(context.database, (transaction) =>
          writeRecords(transaction, context, user, chunk),
        );
      }
      return writes.map((write) => write.id);
    },
  };
}

async function saveProfile(user: TestUser, profile: Profile, today: string): Promise<void> {
  const date = addDays(today, -TARGET_HISTORY_DAY_COUNT);
  await user.saveRecords('profiles', [profile]);
  await user.saveRecords('targetChanges', [
    {
      date,
      createdAt: `${date}T00:00:00.000Z`,
      inputs: bodyProfileSchema.parse(profile),
      overrides: {},
    },
  ]);
}

export async function createTestUser(
  server: FastifyInstance,
  options: TestUserOptions = {},
): Promise<TestUser> {
  const {
    profile,
    deviceName,
    email = `user-${randomUUID().slice(0, 8)}@tarelka.test`,
    ...columns
  } = options;
  const now = new Date(server.context.clock.getTime());
  const user = await runTransaction(server.context.database, async (transaction) => {
    const id = await findOrCreateUser(
      transaction,
      email,
      computeKeyedHash(server.context, email),
      now,
    );
    await transaction
      .update(users)
      .set({ email, ...columns })
      .where(eq(users.id, id));
    // A later gift, prize or purchase derives `premiumUntil` from the grants again.
    if (columns.premiumUntil && columns.premiumUntil > now) {
      const grant = { source: 'prize', refId: randomUUID(), endsAt: columns.premiumUntil } as const;
      await transaction.insert(premiumGrants).values({ ...grant, userId: id, startsAt: now });
    }
    const token = await createSession(
      transaction,
      id,
      deviceName ? now : DISTANT_FUTURE,
      deviceName,
    );
    return buildTestUser(server, id, email, token);
  });
  if (profile !== null)
    await saveProfile(user, { ...SAMPLE_PROFILE, ...profile }, getLocalDate(now.getTime()));
  return user;
}
