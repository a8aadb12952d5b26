import type { FastifyError, FastifyInstance, FastifyServerOptions } from "fastify";

export const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

/** JSON lines that say what happened, and nothing of who read what or where they stood. */
export const logTo = (
  stream: { write(line: string): unknown },
  level: LogLevel,
): FastifyServerOptions["logger"] => ({
  level,
  stream,
  serializers: {
    // The route's pattern, because addresses carry search terms and barcodes.
    req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
    // A database error's other fields quote the rows involved.
    err: ({ name, code, message, stack = "" }: FastifyError) => ({
      type: name,
      code,
      message,
      stack,
    }),
  },
});

export function logRequests(app: FastifyInstance): void {
  if (app.log.level !== "debug") return;
  app.addHook("onResponse", async (req, { statusCode, elapsedTime }) => {
    req.log.debug({ req, status: statusCode, ms: Math.round(elapsedTime) }, "Answered");
  });
}
