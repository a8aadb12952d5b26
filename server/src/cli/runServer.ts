import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import type { FastifyInstance } from "fastify";
import { startSip2 } from "../adapters/sip2/listener";
import { WEB_BUILD } from "../config/paths";
import type { Library } from "../controllers/library";
import { JOBS, type Job } from "../jobs/jobs";
import { startJobs } from "../jobs/scheduler";
import { buildApp, type AppOptions } from "../routes/http/app";
import { logTo, type LogLevel } from "../routes/http/logging";
import { LOOPBACK, webAddress } from "./addresses";
import { untilToldToStop } from "./stopping";

export interface ListenOptions {
  host: string;
  port: number;
  sip2Host?: string;
  sip2Port?: number;
  logLevel: LogLevel;
  trustProxy?: string;
  allowOrigin?: string;
}

type Flavour = Pick<AppOptions, "rateLimits" | "extraRoutes" | "demo"> & { extraJobs?: Job[] };

/** How long requests under way may take once the server has been told to stop. */
const GRACE_MS = 8000;

async function drain(app: FastifyInstance) {
  // A kept-alive connection that was busy at the signal would otherwise linger until it times out.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Serves a library until SIGINT or SIGTERM, prints where, and returns the HTTP port. */
export async function runServer(library: Library, options: ListenOptions, flavour: Flavour) {
  const { host, sip2Host = LOOPBACK, sip2Port, trustProxy, allowOrigin } = options;
  const hasWebBuild = existsSync(join(WEB_BUILD, "index.html"));
  const app = await buildApp(library, {
    ...flavour,
    allowOrigin,
    webRoot: hasWebBuild ? WEB_BUILD : undefined,
    fastify: { trustProxy, logger: logTo(process.stderr, options.logLevel) },
  });
  if (!hasWebBuild) app.log.warn("Serving the API alone; `npm run build` makes the web app");

  // HTTP comes last, so that /health answers only when everything else does.
  const sip2 =
    sip2Port === undefined
      ? undefined
      : await startSip2(library, {
          host: sip2Host,
          port: sip2Port,
          onError: (err) => app.log.error({ err }, "A SIP2 message failed"),
        });
  await app.listen({ host, port: options.port });
  const stopJobs = startJobs(library, (err, job) => app.log.error({ err, job }, "A job failed"), [
    ...JOBS,
    ...(flavour.extraJobs ?? []),
  ]);

  void untilToldToStop().then(async (reason) => {
    app.log.info({ reason }, "Stopping");
    await Promise.all([drain(app), sip2?.close(), stopJobs()]);
    await library.store.close();
    process.exit(0);
  });

  const { port } = app.server.address() as AddressInfo;
  const lines = [`Listening on ${webAddress(host, port)}`];
  if (sip2) lines.push(`SIP2 on ${sip2Host}:${sip2.port}`);
  console.log(lines.join("\n"));
  return port;
}
