import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { getLocalDate } from '@tarelka/core/common/dates';
import { render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readPullState, writePullState } from '../src/repositories/sync/syncState';
import { openAccountRecords, writeCredentials } from '../src/services/session/accountStorage';
import { installServices } from '../src/stores/servicesStore';
import { removeAccountFromDevice } from '../src/stores/sessionActions';
import { useSessionStore } from '../src/stores/sessionStore';
import { createTestServices } from './createTestServices';

const ROUTE_DIRECTORY = path.join(__dirname, '../src/app');
const SAMPLE_DIRECTORY = path.join(__dirname, '../../../dev/fakes/src/sampleRecords');

/** The id of every sample record and the value of every dynamic route segment. */
const RECORD_ID = randomUUID();

const routeFiles = readdirSync(ROUTE_DIRECTORY, { recursive: true }).filter((file) =>
  /\.tsx?$/.test(file),
);
const routeContext = Object.assign((file) => jest.requireActual(path.join(ROUTE_DIRECTORY, file)), {
  keys: () => routeFiles.map((file) => `./${file}`),
});
const routePaths = routeFiles
  .filter((file) => !/(^|\/)[_+]/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);

async function prepareAccount(services, sampleFiles) {
  const userId = randomUUID();
  await writeCredentials(services, { userId, token: randomUUID() });
  const records = await openAccountRecords(services, userId);
  await records.runWrite(async (writer) => {
    await writePullState(writer.transaction, {
      ...(await readPullState(writer.transaction)),
      epoch: 'epoch',
      householdId: randomUUID(),
      isHistoryComplete: true,
    });
    for (const file of sampleFiles) {
      for (const [table, values] of Object.entries(
        jest.requireActual(path.join(SAMPLE_DIRECTORY, file)).sampleRecords,
      )) {
        await writer.saveRecords(table, [
          { ...values, id: RECORD_ID, date: getLocalDate(Date.now()) },
        ]);
      }
    }
  });
}

/** Renders the app offline at `location`; without `sampleFiles` it is signed out. */
async function renderApp(location, sampleFiles) {
  const services = createTestServices();
  installServices(services);
  useSessionStore.setState(useSessionStore.getInitialState());
  if (sampleFiles) await prepareAccount(services, sampleFiles);
  render(
    <ExpoRoot
      context={routeContext}
      location={location}
      linking={{ getInitialURL: () => location }}
    />,
  );
  await waitFor(
    () => {
      expect(screen.getAllByRole('heading')).not.toHaveLength(0);
      expect(screen.queryAllByTestId('skeleton').length).toBe(0);
    },
    { timeout: 60_000 },
  );
}

afterEach(async () => {
  const { session } = useSessionStore.getState();
  if (session) await removeAccountFromDevice(session);
});

test('a signed-out app shows sign-in', async () => {
  await renderApp('/');
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('an unknown path shows the not-found screen', async () => {
  await renderApp('/unknown-path', ['profile.ts']);
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

test.each(routePaths)('%s renders', async (routePath) => {
  await renderApp(routePath.replace(/\[\w+\]/g, RECORD_ID), readdirSync(SAMPLE_DIRECTORY));
  expect(screen.queryByTestId('crash-screen')).not.toBeOnTheScreen();
  expect(screen.queryByText('Nothing here')).not.toBeOnTheScreen();
});
