import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const REPORTED_ERROR_LENGTH = 2_000;

/**
 * Runs a program and yields the lines of its standard output. Throws, with the end of its standard
 * error, if the program cannot start, fails or is killed.
 */
export async function* readProgramOutput(
  program: string,
  programArguments: string[],
): AsyncGenerator<string> {
  const child = spawn(program, programArguments, { stdio: ['ignore', 'pipe', 'pipe'] });
  await once(child, 'spawn').catch((cause: unknown) => {
    throw new Error(`${program} could not be started; check that it is installed and on PATH`, {
      cause,
    });
  });
  const closed = once(child, 'close');
  let errorOutput = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    errorOutput = (errorOutput + text).slice(-REPORTED_ERROR_LENGTH);
  });
  try {
    yield* createInterface({ input: child.stdout });
    await closed;
  } finally {
    child.kill();
  }
  if (child.exitCode !== 0) {
    const reason = child.signalCode ?? `exit code ${String(child.exitCode)}`;
    throw new Error(`${program} failed with ${reason}: ${errorOutput.trim()}`);
  }
}

/** Runs a program to its end and returns its standard output. */
export async function runProgram(program: string, programArguments: string[]): Promise<string> {
  const lines: string[] = [];
  for await (const line of readProgramOutput(program, programArguments)) lines.push(line);
  return lines.join('\n');
}
