import path from 'node:path';

/** A problem that whoever ran the command can fix. It is printed without a stack trace. */
export class CommandError extends Error {}

/** Runs the body of a command-line entry point. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(isUserError(error) ? error.message : error);
    process.exit(1);
  }
}

function isUserError(error: unknown): error is Error {
  const isArgumentError =
    error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
  return isArgumentError || error instanceof CommandError;
}

/** Resolves a path argument against the directory in which the user ran npm. */
export function resolveUserPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}
