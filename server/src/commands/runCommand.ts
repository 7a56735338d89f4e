import dotenv from 'dotenv';

function describeError(error: unknown): string {
  // Node reports a refused connection to a host with several addresses with an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point with the settings of `.env`. A failure prints its message and exits with 1. */
export function runCommand(command: () => Promise<void>): void {
  dotenv.config({ quiet: true });
  command().catch(error => {
    console.error(describeError(error));
    process.exitCode = 1;
  });
}
