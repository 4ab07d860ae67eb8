import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { randomUUID } from 'node:crypto';
import { stampFields } from '@tarelka/core/platform/sync/merge';
import { pullEndpoint, pushEndpoint } from '@tarelka/core/platform/sync/protocol';
import { SCOPE_KINDS } from '@tarelka/core/platform/sync/tableDefinition';
import { formatTimestamp } from '@tarelka/core/platform/sync/timestamp';
import { syncRegistry } from '@tarelka/core/shell/syncRegistry/syncRegistry';
import { loadSampleRecords } from '@tarelka/dev-server/loadSampleRecords';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
const samples = await loadSampleRecords();
afterAll(() => server.close());

const pullPage = (user, cursors = {}) => user.callEndpoint(pullEndpoint, { body: { cursors } });

async function pushRecord(user, key, values) {
  const change = { ...key, ...stampFields(values, formatTimestamp(getTestTime(), 0, 'aaaaaaaa')) };
  return (await user.callEndpoint(pushEndpoint, { body: { changes: [change] } })).results[0];
}

const cases = syncRegistry.tableNames.flatMap((table) =>
  SCOPE_KINDS.map((scope) => ({
    table,
    scope,
    isAllowed: syncRegistry.tables[table].scopes.includes(scope),
  })),
);

test.each(cases.filter(({ isAllowed }) => isAllowed))(
  'no other user reads or writes $table in a $scope scope',
  async ({ table, scope }) => {
    expect(samples[table], 'sample record').toBeDefined();
    const [owner, otherUser] = await Promise.all([
      server.createUser({ profile: null }),
      server.createUser({ profile: null }),
    ]);
    const key = { table, id: randomUUID(), scopeId: (await pullPage(owner)).scopeIds[scope] };
    const values = { ...samples[table], deleted: false };
    expect(await pushRecord(owner, key, values)).toMatchObject({ status: 'accepted' });

    const otherPage = await pullPage(otherUser, { [key.scopeId]: { [table]: 0 } });
    expect(otherPage.records).toEqual([]);

    const tombstone = { ...values, deleted: true };
    const otherKey = { ...key, scopeId: otherPage.scopeIds[scope] };
    const forbidden = { status: 'rejected', rejection: { code: 'scope_forbidden' } };
    expect(await pushRecord(otherUser, key, tombstone)).toMatchObject(forbidden);
    expect(
      await pushRecord(otherUser, { ...otherKey, movedFromScopeId: key.scopeId }, values),
    ).toMatchObject(forbidden);
    expect(await pushRecord(otherUser, otherKey, tombstone)).toMatchObject({ record: otherKey });

    const { records } = await pullPage(owner);
    expect(records.filter((record) => record.id === key.id).map((record) => record.values)).toEqual(
      [values],
    );
  },
);

test('a table is refused in a scope kind that its definition does not list', async () => {
  const user = await server.createUser({ profile: null });
  const { scopeIds } = await pullPage(user);
  for (const { table, scope } of cases.filter(({ isAllowed }) => !isAllowed)) {
    const result = await pushRecord(
      user,
      { table, id: randomUUID(), scopeId: scopeIds[scope] },
      { ...samples[table], deleted: false },
    );
    expect(result, table).toMatchObject({ rejection: { code: 'scope_forbidden' } });
  }
});
