import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { findDayTargets } from '../../../repositories/diary/targets/dayTargetRepository';
import { updateTargets } from '../../diary/targets/targetStore';
import { getToday } from '../../platform/common/clockStore';
import { requestAiCandidates } from './suggestionActions';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a suggestion request omits the activity allowance', async () => {
  const loadActivityEnergy = () => Promise.resolve(() => 1321);
  const { session, stopSession } = await startTestSession(
    server,
    await server.createUser({ aiConsent: true }),
    { loadActivityEnergy },
  );
  onTestFinished(stopSession);
  const date = getToday();
  const baseTargets = await updateTargets({ inputs: { activityShare: 1 } });
  expect((await findDayTargets(session.records, date, loadActivityEnergy)).allowance.kcal).toBe(
    800,
  );
  const callEndpoint = vi.spyOn(session.api, 'callEndpoint');

  await requestAiCandidates({ date, meal: 'dinner' }, []);

  const [, { body }] = callEndpoint.mock.calls.find(([{ path }]) => path === '/ai/suggest-foods');
  expect(body.targets).toEqual(baseTargets.values);
});
