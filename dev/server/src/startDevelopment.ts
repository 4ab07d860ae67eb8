import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { buildServer } from '@tarelka/server/buildServer';
import { registerShutdown, runEntryPoint } from '@tarelka/server/runEntryPoint';
import { createDevelopmentServices } from './createDevelopmentServices';
import { createDatabaseIfMissing, getDatabaseUrl, getDevelopmentDatabaseName } from './databases';
import { INBOX_PATH, registerInboxPage, startMailInbox } from './mailInbox';
import { seedDatabase, TEST_LOGINS } from './seed/seedDatabase';

const repositoryDirectory = path.resolve(import.meta.dirname, '../../..');
const apiPort = process.env.PORT || '4000';
const appPort = process.env.APP_PORT || '8081';
const apiUrl = `http://localhost:${apiPort}`;

function printAddresses(): void {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(24)}${description}`,
  );
  console.log(`
Tarelka is running.
  App         http://localhost:${appPort}
  API         ${apiUrl}
  Admin view  ${apiUrl}/admin
  Mail inbox  ${apiUrl}${INBOX_PATH}

Sign in with any address, or with a test login. Codes appear here and in the inbox.
${loginLines.join('\n')}
`);
}

await runEntryPoint(async () => {
  const databaseName = getDevelopmentDatabaseName();
  await createDatabaseIfMissing(databaseName);
  const inbox = await startMailInbox(({ recipient, code, subject }) =>
    console.log(`Mail to ${recipient}: ${subject}: ${code ?? ''}`),
  );
  const services = await createDevelopmentServices({
    PUBLIC_URL: apiUrl,
    MEDIA_DIRECTORY: path.join(repositoryDirectory, '.data/media'),
    ...process.env,
    PORT: apiPort,
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: inbox.smtpUrl,
  });
  const server = await buildServer(services);
  registerInboxPage(server, inbox);
  await server.ready();
  await seedDatabase(server);
  await server.listen({ host: services.settings.HOST, port: services.settings.PORT });

  const expoProcess = spawn(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), 'start', '--port', appPort],
    {
      cwd: path.join(repositoryDirectory, 'dev/mobile'),
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        EXPO_PUBLIC_API_PORT: apiPort,
      },
    },
  );
  expoProcess.on('exit', () => process.kill(process.pid, 'SIGTERM'));
  registerShutdown(async () => {
    expoProcess.kill();
    await Promise.all([server.close(), inbox.close()]);
  });
  printAddresses();
});
