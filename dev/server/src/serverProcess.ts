import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { resolveServerPath } from '@tarelka/server/paths';
import type { Environment } from '@tarelka/server/settings';
import manifest from '../../../package.json' with { type: 'json' };

const ENTRY_COMMANDS = {
  source: [process.execPath, '--import', 'tsx', resolveServerPath('src/main.ts')],
  /** `npm start` without the `.env` file; requires `npm run build`. */
  bundle: ['sh', '-c', manifest.scripts.start.replace(/--env-file\S+/, '')],
  baseline: [
    process.execPath,
    '--import',
    'tsx',
    fileURLToPath(new URL('./baselineServer.ts', import.meta.url)),
  ],
} as const;

export interface ServerProcess {
  url: string;
  pid: number;
  readLog(): string;
  /** Sends `signal` and resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry point in a child process, on a free loopback port. */
export async function startServerProcess(
  environment: Environment,
  entry: keyof typeof ENTRY_COMMANDS,
): Promise<ServerProcess> {
  const [command, ...commandArguments] = ENTRY_COMMANDS[entry];
  const child = spawn(command, commandArguments, {
    cwd: resolveServerPath('../..'),
    env: {
      PATH: process.env.PATH,
      ...environment,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
  });
  const exit = once(child, 'close').then(([code]) => code as number | null);
  const chunks: string[] = [];
  const readLog = (): string => chunks.join('');
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (chunk: string) => chunks.push(chunk));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /listening at (http:[^"]+)"/.exec(readLog())?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    void exit.then((code) =>
      reject(new Error(`server exited with code ${code}: ${readLog().slice(-2000)}`)),
    );
  });
  return {
    url,
    pid: child.pid ?? 0,
    readLog,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
