import { getAiStatusEndpoint } from '@tarelka/core/account/ai/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { startTestServer } from '@tarelka/dev-server/testServer';
import type { TestUserOptions } from '@tarelka/dev-server/testUser';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { usePaywallStore } from '../../account/premium/paywallStore';
import { useDialogStore } from '../../platform/common/dialogStore';
import { estimateFromText } from './captureActions';

const server = await startTestServer();
server.clock.setTime('2026-06-12T12:00:00Z');
afterAll(() => server.close());

async function signIn(options: TestUserOptions = { aiConsent: true }) {
  const user = await server.createUser(options);
  const { session, stopSession } = await startTestSession(server, user);
  onTestFinished(stopSession);
  return { user, session };
}

test.each([true, false])('consent is asked once, and the answer %s is stored', async (answer) => {
  const { user } = await signIn({});
  let questionCount = 0;
  onTestFinished(
    useDialogStore.subscribe(({ dialog }) => {
      if (dialog) questionCount++;
      dialog?.close(answer);
    }),
  );
  expect((await estimateFromText('2 eggs'))?.meal.items).toHaveLength(1);
  await estimateFromText('an apple');
  expect(questionCount).toBe(1);
  expect((await user.getSessionUser()).aiConsent).toBe(answer);
});

test('a lost response gives the on-device result, and repeating the call counts once', async () => {
  const { user, session } = await signIn();
  const interceptors = session.api.http.interceptors.response;
  const interceptorId = interceptors.use(() =>
    Promise.reject(new ApiError(0, 'offline', 'connection reset')),
  );
  expect(await estimateFromText('100 g banana')).toMatchObject({
    isOnDevice: true,
    meal: { items: [{ amount: { quantity: 100 } }] },
  });
  interceptors.eject(interceptorId);
  expect(await estimateFromText('100 g banana')).toMatchObject({ isOnDevice: false });
  expect((await user.callEndpoint(getAiStatusEndpoint, {})).remainingCount).toBe(4);
});

test('over the limit, dismissing the paywall gives null and upgrading repeats the call', async () => {
  const { user } = await signIn();
  for (let index = 0; index < 5; index++) await estimateFromText('2 eggs');
  const unsubscribe = usePaywallStore.subscribe(({ request }) => request?.close(false));
  expect(await estimateFromText('2 eggs')).toBeNull();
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
  expect(await estimateFromText('2 eggs')).toMatchObject({ isOnDevice: false });
});
