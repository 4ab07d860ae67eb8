import { readdir } from 'node:fs/promises';
import { FakeAiService, type FakeReply } from '@tarelka/dev-fakes/FakeAiService';
import type { ServerServices } from '@tarelka/server/serverModule';

const REPLIES_DIRECTORY = new URL('../../../fakes/src/aiReplies/', import.meta.url);

/** Collects the `fakeReplies` export of each subject's file. */
async function loadFakeReplies(): Promise<FakeReply[]> {
  const replyModules = await Promise.all(
    (await readdir(REPLIES_DIRECTORY)).map(
      (fileName) =>
        import(new URL(fileName, REPLIES_DIRECTORY).href) as Promise<{ fakeReplies: FakeReply[] }>,
    ),
  );
  return replyModules.flatMap(({ fakeReplies }) => fakeReplies);
}

/** A model server at `AI_BASE_URL` takes precedence over the fake. */
export function createAiOverrides(services: ServerServices): Partial<ServerServices> {
  return { aiModel: services.aiModel ?? new FakeAiService(loadFakeReplies) };
}
