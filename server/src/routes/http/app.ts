import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { healthCalls } from "@library-patron/contract";
import Fastify, { type FastifyInstance, type FastifyServerOptions } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { version } from "../../../../package.json";
import { readScope, type Library } from "../../controllers/library";
import { notFound } from "../../rules/refusal";
import { LIBRARY_ROUTES } from "..";
import { Api, type Routes } from "./api";
import { useContractBodies } from "./bodies";
import { errorHandler } from "./errors";
import { serveWebApp } from "./webApp";

export interface AppOptions {
  rateLimits: boolean;
  /** The folder of the app's web build, if it is to be served. */
  webRoot?: string;
  /** The demo's or the stand-in's own routes. */
  extraRoutes?: Routes;
  demo?: boolean;
  fastify?: FastifyServerOptions;
}

const MAX_JSON_BYTES = 1024 * 1024;

export async function buildApp(library: Library, options: AppOptions): Promise<FastifyInstance> {
  const onError = errorHandler(library);
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: onError,
    ...options.fastify,
  });
  app.decorate("calls", []);
  app.decorateRequest("caller", null);
  app.setErrorHandler(onError);
  useContractBodies(app);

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
  return app;
}
