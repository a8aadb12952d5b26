import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { notFound } from "../../rules/refusal";

/** Expo puts a hash of the content into the name of every file but the page and its icon. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const lasting = HASHED_NAME.test(path);
      reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
      reply.header("vary", "accept-encoding");
      reply.header("permissions-policy", "camera=(self), geolocation=(self), microphone=()");
    },
  });
  // Any page address belongs to the app's own navigation.
  app.setNotFoundHandler(async (request, reply) => {
    const wantsPage = request.method === "GET" && request.headers.accept?.includes("text/html");
    if (!wantsPage) throw notFound();
    return reply.sendFile("index.html");
  });
}
