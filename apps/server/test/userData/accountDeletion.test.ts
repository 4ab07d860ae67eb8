import { readdir } from 'node:fs/promises';
import { getAccountEndpoint } from '@tarelka/core/account/auth/endpoints';
import {
  createInviteEndpoint,
  joinHouseholdEndpoint,
} from '@tarelka/core/cooking/household/endpoints';
import { DELETION_PAGE_PATH } from '@tarelka/core/platform/api/links';
import { deleteAccountEndpoint } from '@tarelka/core/userData/accountDeletion/endpoints';
import { getServerDataEndpoint } from '@tarelka/core/userData/export/endpoints';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { uploadSamplePhoto } from '@tarelka/dev-server/sampleCommunity';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { computeKeyedHash } from '../../src/modules/account/auth/service';
import { suspensions } from '../../src/modules/community/feed/tables';
import { listRecords } from '../../src/modules/platform/sync/serverRecords';
import { createPopulatedAccount } from './populateAccount';

/** Every other table must hold an identifier of the populated account. */
const TABLES_WITHOUT_USERS = [
  'challenges',
  'contests',
  'deleted_account_sessions',
  'food_import_checkpoints',
  'food_releases',
  'groups',
  'menu_items',
  'recovered_epochs',
  'products',
  'search_words',
  'snapshot_restores',
  'store_refunds',
];

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { context } = server;
const client = context.database.$client;
afterAll(() => server.close());

/** Returns the text of all rows, by table name. */
async function dumpDatabase(): Promise<Record<string, string>> {
  const { rows: tables } = await client.query(
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const dump = {};
  for (const { tablename } of tables) {
    const { rows } = await client.query(`select t::text as text from "${tablename}" t order by 1`);
    dump[tablename] = rows.map(({ text }) => text).join('\n');
  }
  return dump;
}

async function listTablesContaining(texts: string[]) {
  const dump = await dumpDatabase();
  return Object.keys(dump).filter((table) => texts.some((text) => dump[table].includes(text)));
}

function listFiles() {
  return readdir(server.environment.MEDIA_DIRECTORY, { recursive: true });
}

function submitDeletionForm(fields: Record<string, string>) {
  return server.fastify.inject({
    method: 'POST',
    url: DELETION_PAGE_PATH,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams(fields).toString(),
  });
}

test.each([
  [undefined, ['comments', 'group_messages', 'posts']],
  [{ deletePosts: true }, []],
])(
  'after deletion with body %j, no table or file holds the user, and their text is in %j',
  async (body, expectedTextTables) => {
    const { user, otherUser, privateText, publicText, mediaId } =
      await createPopulatedAccount(server);
    const otherMediaId = await uploadSamplePhoto(context, otherUser);
    const { householdId } = await user.getSessionUser();
    const identifiers = [
      user.id,
      user.email,
      computeKeyedHash(context, user.email),
      householdId,
      privateText,
      mediaId,
    ];
    const userTables = Object.keys(await dumpDatabase()).filter(
      (table) => !TABLES_WITHOUT_USERS.includes(table),
    );
    expect(await listTablesContaining(identifiers)).toEqual(userTables);
    expect((await listFiles()).join()).toContain(mediaId);

    // A suspended account would keep no text.
    if (!body) await context.database.delete(suspensions);
    await user.callEndpoint(deleteAccountEndpoint, { body });
    await server.runJobs();
    expect(await listTablesContaining(identifiers)).toEqual([]);
    expect(await listTablesContaining([publicText])).toEqual(expectedTextTables);
    const files = await listFiles();
    expect(
      files.filter((file) => identifiers.some((identifier) => file.includes(identifier))),
    ).toEqual([]);
    expect(files.join()).toContain(otherMediaId);
    await expect(user.callEndpoint(getAccountEndpoint, {})).rejects.toMatchObject({
      status: 401,
      code: 'account_deleted',
    });
  },
);

test('a remaining member keeps the family recipes, without the deleted photos', async () => {
  const [user, member] = [await server.createUser(), await server.createUser()];
  await member.callEndpoint(joinHouseholdEndpoint, {
    body: await user.callEndpoint(createInviteEndpoint, {}),
  });
  const [mediaId, memberMediaId] = [
    await uploadSamplePhoto(context, user),
    await uploadSamplePhoto(context, member),
  ];
  const [id] = await user.saveRecords(
    'recipes',
    [createSampleRecipe({ photoMediaIds: [mediaId] })],
    'household',
  );
  await member.saveRecords(
    'recipes',
    [{ ...createSampleRecipe({ photoMediaIds: [mediaId, memberMediaId] }), id }],
    'household',
  );
  await user.callEndpoint(deleteAccountEndpoint, { body: {} });
  const { householdId } = await member.getSessionUser();
  expect(await listRecords(context.database, context, 'recipes', householdId)).toMatchObject([
    { authorId: member.id, values: { photoMediaIds: [memberMediaId] } },
  ]);
  expect(await listTablesContaining([user.id, mediaId])).toEqual([]);
});

test('every foreign key has an index, so that a deletion scans no table', async () => {
  const { rows } = await client.query(`select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);
  expect(rows).toEqual([]);
});

test('a deletion whose commit fails loses no row and no file', async () => {
  const { user } = await createPopulatedAccount(server);
  await client.query(`create function fail_commit() returns trigger language plpgsql as 'begin raise exception ''disk full''; end';
    create constraint trigger fail_commit after delete on users initially deferred for each row execute function fail_commit()`);
  onTestFinished(() => client.query('drop function fail_commit cascade'));
  const state = [await dumpDatabase(), await listFiles()];
  await expect(
    user.callEndpoint(deleteAccountEndpoint, { body: { deletePosts: true } }),
  ).rejects.toMatchObject({ status: 500 });
  expect([await dumpDatabase(), await listFiles()]).toEqual(state);
});

test('files that could not be deleted are deleted by the retry of the job', async () => {
  const user = await server.createUser();
  await uploadSamplePhoto(context, user);
  await server.runJobs();
  vi.spyOn(context.mediaStore, 'deleteDirectory').mockRejectedValueOnce(new Error('EIO'));
  await user.callEndpoint(deleteAccountEndpoint, { body: {} });
  await server.runJobs();
  expect(await listFiles()).toContain(user.id);
  await client.query(
    'select graphile_worker.reschedule_jobs(array_agg(id), run_at := now()) from graphile_worker.jobs',
  );
  await server.runJobs();
  expect(await listFiles()).not.toContain(user.id);
  expect(await listTablesContaining([user.id])).toEqual([]);
});

test('uploads, writes and a second deletion that race with a deletion leave nothing', async () => {
  for (let round = 0; round < 5; round++) {
    const user = await server.createUser();
    const deleteAccount = () => user.callEndpoint(deleteAccountEndpoint, { body: {} });
    const saveEntry = () => user.saveRecords('diaryEntries', [createSampleEntry()]);
    const uploads = [1, 2, 3].map(() => uploadSamplePhoto(context, user));
    await Promise.race(uploads);
    await Promise.allSettled([
      saveEntry(),
      deleteAccount(),
      saveEntry(),
      deleteAccount(),
      uploadSamplePhoto(context, user),
      ...uploads,
    ]);
    await server.runJobs();
    expect(await listFiles()).not.toContain(user.id);
    expect(await listTablesContaining([user.id])).toEqual([]);
  }
});

test('the web page reveals whether an address has an account only to the holder of its code', async () => {
  const user = await server.createUser();
  const unknownEmail = 'nobody@tarelka.test';
  for (const fields of [{}, { code: '1' }]) {
    const known = await submitDeletionForm({ ...fields, email: user.email });
    const unknown = await submitDeletionForm({ ...fields, email: unknownEmail });
    expect([known.statusCode, known.body.replaceAll(user.email, unknownEmail)]).toEqual([
      unknown.statusCode,
      unknown.body,
    ]);
  }
  const code = server.inbox.getLatestCode(unknownEmail);
  expect((await submitDeletionForm({ email: user.email, code })).statusCode).toBe(400);
  expect((await submitDeletionForm({ email: unknownEmail, code })).body).toContain(
    'No account uses',
  );
  expect(await listTablesContaining([user.email, unknownEmail])).toEqual(['users']);
  expect((await submitDeletionForm({ email: '"><b>x' })).body).not.toContain('<b>x');
});

test("the server's part of an export has every list and nothing that others wrote", async () => {
  const { user, otherUser } = await createPopulatedAccount(server);
  const lists = await user.callEndpoint(getServerDataEndpoint, {});
  expect(Object.keys(lists).filter((name) => lists[name].length === 0)).toEqual([]);
  expect(JSON.stringify(lists)).not.toMatch(new RegExp(`Looks good|Hello|Oleg|${otherUser.email}`));
});
