import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { getAiStatusEndpoint } from '@tarelka/core/account/ai/endpoints';
import { addRefinements, applyChanges, NO_CHANGES } from '@tarelka/core/diary/capture/mealReview';
import { parseReview } from '@tarelka/core/diary/capture/parseReview';
import { SAMPLE_MODEL_ITEM } from '@tarelka/dev-server/mockModelServer';
import { startTestServer } from '@tarelka/dev-server/testServer';
import type { TestUser, TestUserOptions } from '@tarelka/dev-server/testUser';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { usePaywallStore } from '../../account/premium/paywallStore';
import { useDialogStore } from '../../platform/common/dialogStore';
import { refineOnline } from './captureActions';

const server = await startTestServer();
server.clock.setTime('2026-06-12T12:00:00Z');
afterAll(() => server.close());

async function signIn(options: TestUserOptions = { aiConsent: true }) {
  const user = await server.createUser(options);
  const { session, stopSession } = await startTestSession(server, user);
  onTestFinished(stopSession);
  return { user, session };
}

const MODEL_REPLY = { items: [{ ...SAMPLE_MODEL_ITEM, phraseIndex: 0 }] };
const runModelTask = vi.fn();
server.context.aiModel = { runTask: runModelTask };
beforeEach(() => void runModelTask.mockReset().mockResolvedValue(MODEL_REPLY));

async function refineText(text: string, signal = new AbortController().signal) {
  const today = '2026-06-12';
  const { rows } = parseReview(text, {
    catalog: loadCatalog(),
    language: 'en',
    today,
    section: { date: today, meal: 'lunch' },
    entries: [],
  });
  let changes = NO_CHANGES;
  const outcome = await refineOnline({
    rows,
    region: 'US',
    signal,
    onRefinements: (refinements) => (changes = addRefinements(changes, refinements)),
  });
  return { outcome, rows: applyChanges(rows, changes) };
}

async function getRemainingCount(user: TestUser) {
  return (await user.callEndpoint(getAiStatusEndpoint, {})).remainingCount;
}

test.each([
  [true, 'food', 3],
  [false, 'unresolved', 5],
])(
  'consent is asked once; %s gives a %s row and leaves %d calls',
  async (answer, kind, expectedCount) => {
    const { user } = await signIn({});
    let questionCount = 0;
    onTestFinished(
      useDialogStore.subscribe(({ dialog }) => {
        if (dialog) questionCount++;
        dialog?.close(answer);
      }),
    );
    expect((await refineText('zorblax')).rows).toMatchObject([{ kind }]);
    await refineText('an apple and a zorblax');
    await refineText('an apple');
    expect(questionCount).toBe(1);
    expect((await user.getSessionUser()).aiConsent).toBe(answer);
    expect(await getRemainingCount(user)).toBe(expectedCount);
  },
);

test('repeating a call whose response was lost counts once', async () => {
  const { user, session } = await signIn();
  const interceptors = session.api.http.interceptors.response;
  const interceptorId = interceptors.use((response) =>
    response.config.url?.includes('estimate-phrases')
      ? Promise.reject(new Error('connection reset'))
      : response,
  );
  await expect(refineText('zorblax')).rejects.toThrow();
  interceptors.eject(interceptorId);
  expect((await refineText('zorblax')).rows).toMatchObject([{ origin: 'model' }]);
  expect(await getRemainingCount(user)).toBe(4);
});

test('a cancelled call is refunded', async () => {
  const { user } = await signIn();
  const abortController = new AbortController();
  let finishModelTask = (): void => {};
  runModelTask.mockImplementation(() => {
    abortController.abort();
    return new Promise((resolve) => (finishModelTask = () => resolve(MODEL_REPLY)));
  });
  await expect(refineText('a zorblax', abortController.signal)).rejects.toMatchObject({
    code: 'cancelled',
  });
  await expect.poll(() => getRemainingCount(user)).toBe(5);
  finishModelTask();
  expect(await getRemainingCount(user)).toBe(5);
});

test('over the limit, the paywall can be dismissed, and upgrading repeats the call', async () => {
  const { user } = await signIn();
  for (let index = 0; index < 5; index++) await refineText('zorblax');
  const unsubscribe = usePaywallStore.subscribe(({ request }) => request?.close(false));
  expect((await refineText('2 eggs')).outcome).toBe('finished');
  expect((await refineText('zorblax')).outcome).toBe('paywallDismissed');
  unsubscribe();

  onTestFinished(
    usePaywallStore.subscribe(async ({ request }) => {
      if (!request) return;
      await server.context.database.$client.query(
        `update users set premium_until = '2100-01-01' where id = $1`,
        [user.id],
      );
      request.close(true);
    }),
  );
  expect((await refineText('zorblax')).rows).toMatchObject([{ origin: 'model' }]);
});
