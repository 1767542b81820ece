import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Omits the message: Drizzle puts query parameters in it, and those include phone numbers and
 * health notes. `code` is the SQLSTATE or the system error code.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const source = error.cause instanceof Error ? error.cause : error;
  const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  return { type: error.constructor.name, code: 'code' in source ? source.code : undefined, frames };
}

/** Log an error under the key `error`; pino copies the message of `err` into the log line. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
