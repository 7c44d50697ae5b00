import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const MAX_CAUSE_DEPTH = 3;
const LOGGED_ERROR_PROPERTIES = ['code', 'status', 'table', 'constraint'];

/** Omits the message and unlisted properties, in which libraries quote request bodies, addresses and credentials. */
function serializeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const properties = Object.entries(error).filter(([name]) => LOGGED_ERROR_PROPERTIES.includes(name));
  const linesAfterMessage = (error.stack ?? '').split('\n').slice(error.message.split('\n').length);
  return {
    type: error.constructor.name,
    ...Object.fromEntries(properties),
    stackFrames: linesAfterMessage.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause !== undefined && depth < MAX_CAUSE_DEPTH ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/** Log an error only under the key `err`, the one that is sanitized. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      // Fastify's own req serializer would log the URL, which can hold a link token.
      serializers: { err: (error: unknown) => serializeError(error), req: () => undefined },
      hooks: {
        // Without a message argument, pino logs err.message as the message.
        logMethod(parameters, writeLog) {
          const [fields, message] = parameters;
          const isMessageMissing = typeof fields === 'object' && message === undefined;
          writeLog.apply(this, isMessageMissing ? [fields, ''] : parameters);
        },
      },
    },
    destination,
  );
}
