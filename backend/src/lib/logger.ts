import { UUID_PATTERN } from '@ekraah/core/schema';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { getErrorCode, getPostgresError, listErrorChain } from './error-causes';

const REDACTED = '[redacted]';

// The messages of data exceptions and of raised exceptions quote values. Others name only objects.
const VALUE_QUOTING_SQL_STATE = /^(22|P0)/;

const SENSITIVE_PATTERNS = {
  quotedText: /".*"/,
  url: /\b[a-z]+:\/\/\S+/,
  email: /[^\s@]{1,64}@\S+/,
  token: /[\w-]{24,}/,
  coordinate: /\d+\.\d{2,}/,
  phoneOrCode: /\+?\d(?:[ -]?\d){5,}/,
};

const SENSITIVE_TEXT = new RegExp(
  Object.values(SENSITIVE_PATTERNS)
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Copies only known fields, since errors carry rows, query arguments and vendors' requests. */
function serializeError(thrownValue: unknown) {
  const [error = { type: typeof thrownValue }, ...causes] = listErrorChain(thrownValue).map(
    (cause) => ({
      type: cause.name,
      code: getPostgresError(cause)?.sqlState ?? getErrorCode(cause),
      message: getSafeMessage(cause),
      stack: getStackFrames(cause),
    }),
  );
  return causes.length > 0 ? { ...error, causes } : error;
}

function getSafeMessage(error: Error): string {
  // Prisma's message prints the arguments of the query. Its code and its cause identify the fault.
  if (error.name.startsWith('PrismaClient')) return REDACTED;

  const postgresError = getPostgresError(error);
  if (postgresError) {
    return VALUE_QUOTING_SQL_STATE.test(postgresError.sqlState) ? REDACTED : postgresError.message;
  }
  return error.message.replace(SENSITIVE_TEXT, (text) =>
    UUID_PATTERN.test(text) ? text : REDACTED,
  );
}

/** A stack starts with a copy of the message. */
function getStackFrames({ stack = '', message }: Error): string[] {
  return stack.replace(message, '').match(/(?<=^ +at ).*/gm) ?? [];
}
