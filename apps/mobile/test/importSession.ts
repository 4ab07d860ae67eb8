import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll } from 'vitest';
import { getSession } from '../src/stores/platform/sessions/sessionStore';
import { runImport } from '../src/stores/userData/import/importStore';
import { previewImport, readImportCandidates } from '../src/stores/userData/import/prepareImport';
import { startTestSession } from './startTestSession';

const ANSWERS = {
  confirmColumn: async () => true,
  askDateOrder: async () => 'monthFirst',
  askUnitSystem: async () => 'imperial',
};
export const ignoreProgress = async () => undefined;

/** Starts a server for one test file. `sharedFiles` collects the exports, newest first. */
export async function startImportServer() {
  const server = await startTestServer();
  const sharedFiles: Buffer[] = [];
  let stopSession;
  afterAll(async () => {
    await stopSession?.();
    await server.close();
  });

  async function signInAs(user, overrides = {}) {
    await stopSession?.();
    const shareFile = async ({ chunks }) =>
      void sharedFiles.unshift(Buffer.concat(chunks.map((chunk) => Buffer.from(chunk))));
    ({ stopSession } = await startTestSession(server, user, {
      sharing: { shareFile },
      ...overrides,
    }));
    return getSession().records;
  }

  return { server, sharedFiles, signInAs };
}

export async function previewFile(content: string | Uint8Array, options = {}) {
  const file = { name: 'export', bytes: Buffer.from(content) };
  const candidates = await readImportCandidates(file, ANSWERS, ignoreProgress);
  Object.assign(candidates.options, options);
  return previewImport(candidates, ignoreProgress);
}

export async function importFile(content: string | Uint8Array, options = {}) {
  return runImport(await previewFile(content, options), ignoreProgress);
}
