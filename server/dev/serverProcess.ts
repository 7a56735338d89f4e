import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  /** Sends `signal` and resolves with the exit code once the process has ended. */
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<number | null>;
}

/**
 * Starts the dev server on a free loopback port. It has its own database and media directory, which
 * it deletes when it stops, unless `environment` names them in DATABASE_URL and MEDIA_DIRECTORY.
 */
export async function startServerProcess(
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const options = environment.DATABASE_URL ? [] : ['--temporary'];
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts', ...options], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const port = await new Promise<number>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', line => {
      if (line.includes('"msg":"Listening"')) resolve(JSON.parse(line).port);
    });
    exit.then(([code]) => reject(new Error(`The server exited with code ${code}`)), reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
