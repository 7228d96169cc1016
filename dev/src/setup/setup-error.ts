/** A problem with the developer's machine or settings. Its message is one sentence with the fix. */
export class SetupError extends Error {}

/** Runs `operation`. On a `SetupError`, prints only its message and exits with code 1. */
export async function exitOnSetupError<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
