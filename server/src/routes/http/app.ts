import compress from "@fastify/compress";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { healthCalls, MINUTE } from "@library-patron/contract";
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { version } from "../../../../package.json";
import { readScope, type Library } from "../../controllers/library";
import { notFound } from "../../rules/refusal";
import { LIBRARY_ROUTES } from "..";
import { Api, type Routes } from "./api";
import { useContractBodies } from "./bodies";
import { errorHandler } from "./errors";
import { useSecurityHeaders } from "./headers";
import { logRequests } from "./logging";
import { serveWebApp } from "./webApp";

export interface AppOptions {
  rateLimits: boolean;
  /** The folder of the app's web build, if it is to be served. */
  webRoot?: string;
  /** The demo's or the stand-in's own routes. */
  extraRoutes?: Routes;
  demo?: boolean;
  /** Another origin whose pages may call the API. */
  allowOrigin?: string;
  fastify?: FastifyServerOptions;
}

const MAX_JSON_BYTES = 1024 * 1024;
/** Below this, compressing an answer takes longer than sending it. */
const LEAST_BYTES_COMPRESSED = 16 * 1024;

export async function buildApp(library: Library, options: AppOptions): Promise<FastifyInstance> {
  const onError = errorHandler(library);
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: onError,
    // Time for the largest upload on a poor connection; Fastify's default is for ever.
    requestTimeout: 5 * MINUTE,
    // Fastify's own lines quote the address, with its search terms.
    logController: new LogController({ disableRequestLogging: true }),
    return503OnClosing: false,
    ...options.fastify,
  });
  app.decorate("calls", []);
  app.decorateRequest("caller", null);
  app.setErrorHandler(onError);
  useContractBodies(app);
  logRequests(app);

  await useSecurityHeaders(app, options.allowOrigin);
  await app.register(compress, {
    encodings: ["gzip"],
    threshold: LEAST_BYTES_COMPRESSED,
    globalDecompression: false,
  });
  await app.register(multipart);
  if (options.rateLimits) await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    openapi: {
      info: { title: "Library Patron", version },
      servers: [{ url: "/api" }],
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });

  await app.register(
    async (scoped) => {
      scoped.addHook(
        "onRequest",
        async (_request, reply) => void reply.header("cache-control", "no-store"),
      );
      scoped.all("/*", { schema: { hide: true } }, async () => Promise.reject(notFound()));
      scoped.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());

      const api = new Api(scoped, library, options.rateLimits);
      api.custom(healthCalls.read, async () => {
        await readScope(library);
        return { status: "ok" as const, demo: options.demo ?? false };
      });
      for (const routes of LIBRARY_ROUTES) routes(api);
      options.extraRoutes?.(api);
    },
    { prefix: "/api" },
  );
  if (options.webRoot) await serveWebApp(app, options.webRoot);
  else app.setNotFoundHandler(async () => Promise.reject(notFound()));
  return app;
}
