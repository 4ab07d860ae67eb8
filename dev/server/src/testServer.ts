import { enqueueJob } from '@tarelka/server/modules/platform/jobs/jobQueue';
import { createRunnerOptions, listJobs } from '@tarelka/server/modules/platform/jobs/jobRunner';
import { runOnce } from 'graphile-worker';
import { randomBytes } from 'node:crypto';
import { channel } from 'node:diagnostics_channel';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FakeClock } from '@tarelka/dev-fakes/FakeClock';
import { buildServer } from '@tarelka/server/buildServer';
import type { ServerContext, ServerServices } from '@tarelka/server/serverModule';
import type { Environment } from '@tarelka/server/settings';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { createDevelopmentServices } from './createDevelopmentServices';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl, runStatement } from './databases';
import { startMailInbox, type MailInbox } from './mailInbox';
import { createTestUser, type TestUser, type TestUserOptions } from './testUser';

export interface TestServerOptions {
  environment?: Environment;
  /** Replaces the development services; pass `createServices` for the production ones. */
  createServices?: (environment: Environment) => Promise<ServerServices>;
  overrides?: Partial<ServerServices>;
  /** A SQL dump that is restored before the server migrates the database. */
  databaseDump?: string;
  /** The initial time of the server's clock. */
  timeMs?: number;
}

export interface TestServer {
  url: string;
  fastify: FastifyInstance;
  context: ServerContext;
  /** The settings of this server, for starting a second instance on the same database. */
  environment: Environment;
  /** Every registered route, except those that Fastify and CORS add for HEAD and OPTIONS. */
  routes: RouteOptions[];
  clock: FakeClock;
  inbox: MailInbox;
  createUser(options?: TestUserOptions): Promise<TestUser>;
  /** Enqueues the jobs named in `names`, then runs every due job. No job runs otherwise. */
  runJobs(...names: string[]): Promise<void>;
  close(): Promise<void>;
}

/** Returns an array that receives the routes of the next Fastify instance. */
function collectRoutes(): RouteOptions[] {
  const routes: RouteOptions[] = [];
  const initialization = channel('fastify.initialization');
  initialization.subscribe(function addRouteHook(message) {
    initialization.unsubscribe(addRouteHook);
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', (route) => {
      const methods = [route.method]
        .flat()
        .filter((method) => method !== 'HEAD' && method !== 'OPTIONS');
      routes.push(...methods.map((method) => ({ ...route, method })));
    });
  });
  return routes;
}

async function runJobs(context: ServerContext, names: readonly string[]): Promise<void> {
  for (const name of names) {
    const job = listJobs(context).find((candidate) => candidate.name === name);
    if (!job) throw new Error(`no module lists job "${name}"`);
    await enqueueJob(context.database, job, {});
  }
  await runOnce({ ...createRunnerOptions(context), pgPool: context.database.$client });
}

/** Starts the server on loopback with a new database, media directory and SMTP inbox. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseName = `tarelka_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName);
  if (options.databaseDump) await runStatement(databaseName, options.databaseDump);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tarelka-media-'));
  const inbox = await startMailInbox();
  const clock = new FakeClock();
  if (options.timeMs) clock.setTime(options.timeMs);
  const environment = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    DATABASE_POOL_SIZE: '5',
    // Benchmarks fill large tables through this pool.
    STATEMENT_TIMEOUT_MS: '600000',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'hello@tarelka.test',
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: randomBytes(32).toString('hex'),
    LOG_LEVEL: 'error',
    ...options.environment,
  };
  const services = await (options.createServices ?? createDevelopmentServices)(environment);
  const routes = collectRoutes();
  const fastify = await buildServer({ ...services, clock, ...options.overrides });
  const url = await fastify.listen({ host: '127.0.0.1', port: 0 });
  const { context } = fastify;
  context.settings.PUBLIC_URL = url;
  for (const job of listJobs(context)) if (job.runsAtStart) await job.run(context, {});

  return {
    url,
    fastify,
    context,
    environment,
    routes,
    clock,
    inbox,
    createUser: (userOptions) => createTestUser(fastify, userOptions),
    runJobs: (...names) => runJobs(context, names),
    async close() {
      await Promise.all([fastify.close(), inbox.close()]);
      await context.database.$client.end();
      await Promise.all([
        dropDatabase(databaseName),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
