import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';

export const PLATFORMS = ['ios', 'android'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the command's standard output. Its standard error goes to the terminal. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

export function runReactNative(args: string[]): string {
  return runCommand(path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native'), args);
}

export function assertNone(offenders: readonly string[], description: string): void {
  if (offenders.length > 0) throw new Error(`${description}: ${offenders.join(', ')}`);
}
