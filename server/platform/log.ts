import { pino, type DestinationStream, type Logger } from "pino";

/** Database, mail and HTTP errors carry rows, recipients and headers: keep only what locates the fault. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    message: error.message,
    code: "code" in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
