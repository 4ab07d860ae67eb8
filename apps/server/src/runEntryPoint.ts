import { StartupError } from './settings';

const SHUTDOWN_TIMEOUT_MS = 27_000;

/** Runs `start`; a StartupError is printed as one message and exits with status 1. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** Runs `shutDown` once on SIGINT or SIGTERM, then exits; with status 1 if it times out. */
export function registerShutdown(shutDown: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
      shutdown ??= shutDown().then(() => process.exit(0));
    });
  }
}
