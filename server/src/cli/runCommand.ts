import { CommanderError } from 'commander';

function describeError(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError with no message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Reports a failure of `run` as its message and a non-zero exit code, without a stack trace. */
export async function runCommand(run: () => Promise<unknown>): Promise<void> {
  try {
    await run();
  } catch (error) {
    // Commander has already printed its own message.
    if (error instanceof CommanderError) process.exit(error.exitCode);
    console.error(`error: ${describeError(error)}`);
    process.exit(1);
  }
}
