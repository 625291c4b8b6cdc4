/** Prints the message of `error` without a stack trace, and makes the process exit with code 1. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
