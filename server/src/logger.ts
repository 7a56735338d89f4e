import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits the message and details of an error: PostgreSQL and SMTP quote users' data in them. */
function serializeError(error: NodeJS.ErrnoException): object {
  const frames = error.stack?.split('\n').filter(line => line.startsWith('    at '));
  return { type: error.constructor.name, code: error.code, stack: frames?.join('\n') };
}

/** Log an error as `logger.error({ error }, 'message')`, so that it is serialized without data. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
