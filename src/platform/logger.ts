import type { Logger } from "@/services/interfaces/system";

/**
 * Returns the `name` and `code` of `error` and of each cause. It omits `message`, where drizzle puts a query's
 * parameters, and `stack`, which starts with the message.
 */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const description = "code" in error ? `${error.name} (code=${String(error.code)})` : error.name;
  return error.cause === undefined ? description : `${description}, caused by ${describeError(error.cause)}`;
}

export const logger: Logger = {
  logError: (operation, error) => console.error(`${operation} failed: ${describeError(error)}`),
};
