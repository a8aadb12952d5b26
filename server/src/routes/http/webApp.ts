import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { notFound } from "../../rules/refusal";

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root });
  // Any page address belongs to the app's own navigation.
  app.setNotFoundHandler(async (request, reply) => {
    if (request.method !== "GET" || !request.headers.accept?.includes("text/html"))
      throw notFound();
    return reply.sendFile("index.html");
  });
}
