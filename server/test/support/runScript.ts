import { execFile } from 'node:child_process';

/** Runs one of the server's entry points to its end. */
export function runScript(scriptPath, environment, scriptArguments = []) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      ['--import', 'tsx', scriptPath, ...scriptArguments],
      { env: { ...process.env, ...environment } },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
