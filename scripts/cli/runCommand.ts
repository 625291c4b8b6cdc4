/** Prints the message of `error` without a stack trace, and makes the process exit with code 1. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

export function runCommand(executeCommand: () => void | Promise<void>): void {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // A reader such as `head` closes the pipe once it has enough lines.
    if (error.code !== 'EPIPE') reportFailure(error);
  });
  Promise.resolve().then(executeCommand).catch(reportFailure);
}
