import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

/**
 * Keeps only the type, code and stack frames of an error and its causes. Messages are omitted,
 * because database errors quote query parameters such as tokens and notes.
 */
function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;

  const header = String(error);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.startsWith(header) ? error.stack.slice(header.length) : undefined,
    cause: serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ err }, 'Fixed message')`, without personal data. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    { level, base: { pid: process.pid }, serializers: { err: serializeError } },
    destination,
  );
}
