import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { cleanup, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { Linking } from 'react-native';
import { readPullState, writePullState } from '../src/repositories/platform/sync/syncState';
import type { AppServices } from '../src/services/platform/common/AppServices';
import {
  openAccountRecords,
  writeCredentials,
} from '../src/services/platform/sessions/accountStorage';
import { installServices } from '../src/stores/platform/common/servicesStore';
import { removeAccountFromDevice } from '../src/stores/platform/sessions/sessionActions';
import { useSessionStore } from '../src/stores/platform/sessions/sessionStore';
import { createTestServices } from './createTestServices';

const ROUTE_DIRECTORY = path.join(__dirname, '../src/app');
const SAMPLE_DIRECTORY = path.join(__dirname, '../../../dev/fakes/src/sampleRecords');

/** The id of every sample record. */
export const RECORD_ID = randomUUID();

const routeFiles = readdirSync(ROUTE_DIRECTORY, { recursive: true }).filter((file) =>
  /\.tsx?$/.test(file),
);
const routeContext = Object.assign((file) => jest.requireActual(path.join(ROUTE_DIRECTORY, file)), {
  keys: () => routeFiles.map((file) => `./${file}`),
});

/** The tabs come last, because a visited tab stays mounted and slows each later query. */
export const ROUTE_PATHS = routeFiles
  .filter((file) => !/(^|\/)[_+]/.test(file))
  .sort((first, second) => first.startsWith('(tabs)') - second.startsWith('(tabs)'))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);

async function prepareAccount(services: AppServices) {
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
    for (const file of readdirSync(SAMPLE_DIRECTORY)) {
      for (const [table, values] of Object.entries(
        jest.requireActual(path.join(SAMPLE_DIRECTORY, file)).sampleRecords,
      )) {
        await writer.saveRecords(table, [
          { ...values, id: RECORD_ID, date: getLocalDate(getTestTime()) },
        ]);
      }
    }
  });
}

/** Resolves to the first heading of the visible screen once it has loaded. */
export function waitForScreen() {
  return waitFor(
    () => {
      expect(screen.queryAllByTestId('skeleton').length).toBe(0);
      // `getAllByRole` would print the whole tree on each failed attempt.
      const [heading] = screen.queryAllByRole('heading');
      expect(heading).toBeDefined();
      return heading;
    },
    { timeout: 60_000, interval: 20 },
  );
}

/** Starts the app offline, as from a link to `location`. Resolves like `waitForScreen`. */
export async function renderApp(
  location: string,
  { isSignedIn = true, ...overrides }: Partial<AppServices> & { isSignedIn?: boolean } = {},
) {
  const services = createTestServices(overrides);
  installServices(services);
  useSessionStore.setState(useSessionStore.getInitialState());
  if (isSignedIn) await prepareAccount(services);
  // The router reads the launch URL from React Native on Android, and from Expo on iOS.
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`tarelka:/${location}`);
  jest.mocked(getLinkingURL).mockReturnValue(`tarelka:/${location}`);
  render(<ExpoRoot context={routeContext} />);
  return waitForScreen();
}

/** Unmounts the app, then stops the session's background jobs. */
export async function stopApp() {
  cleanup();
  const { session } = useSessionStore.getState();
  if (session) await removeAccountFromDevice(session);
}

/** Lists the strings outside a `Text`, on which a phone throws and the test renderer does not. */
export function listUnwrappedStrings(node = screen.toJSON()): string[] {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap((child) =>
    listUnwrappedStrings(child),
  );
}
