import { MINUTE } from "@library-patron/contract";
import type { FastifyRequest, RouteShorthandOptions } from "fastify";

/** Route options that limit calls from one network address. */
export const limitByAddress = (max: number, minutes: number): RouteShorthandOptions => ({
  config: { rateLimit: { max, timeWindow: minutes * MINUTE } },
});

/** Route options that limit calls by one signed-in caller. */
export const limitByCaller = (max: number, minutes: number): RouteShorthandOptions => ({
  config: {
    rateLimit: {
      max,
      timeWindow: minutes * MINUTE,
      keyGenerator: (request: FastifyRequest) => request.caller?.id ?? request.ip,
    },
  },
});
