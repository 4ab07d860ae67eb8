import { startServer } from '@tarelka/server/startServer';
import path from 'node:path';
import { buildServer } from '@tarelka/server/buildServer';
import { registerShutdown, runEntryPoint } from '@tarelka/server/runEntryPoint';
import { createDevelopmentServices } from './createDevelopmentServices';
import { getDatabaseUrl, getDevelopmentDatabaseName } from './databases';
import { apiPort, appPort, repositoryDirectory } from './developmentAddresses';
import { INBOX_PATH, registerInboxPage, startMailInbox } from './mailInbox';
import { seedDatabase, TEST_LOGINS } from './seed/seedDatabase';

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
  const inbox = await startMailInbox(({ recipient, code, subject }) =>
    console.log(`Mail to ${recipient}: ${subject}: ${code ?? ''}`),
  );
  const services = await createDevelopmentServices({
    PUBLIC_URL: apiUrl,
    MEDIA_DIRECTORY: path.join(repositoryDirectory, '.data/media'),
    ...process.env,
    PORT: apiPort,
    DATABASE_URL: getDatabaseUrl(getDevelopmentDatabaseName()),
    SMTP_URL: inbox.smtpUrl,
  });
  const server = await buildServer(services);
  registerInboxPage(server, inbox);
  await server.ready();
  await seedDatabase(server);
  const stopServer = await startServer(server);

  registerShutdown(async () => {
    await Promise.all([stopServer(), inbox.close()]);
  });
  printAddresses();
});
