import { DrizzleQueryError } from 'drizzle-orm';

function getErrorMessage(error: unknown): string {
  // drizzle's message is the SQL text. The reason is in the cause.
  const reason = error instanceof DrizzleQueryError ? error.cause : error;
  return reason instanceof Error ? reason.message : String(reason);
}

/** Runs a command-line entry point. A failure prints its message, with no stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exit(1);
  });
}
