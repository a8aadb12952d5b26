import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

const SELF = "'self'";
const OWN_FILES = [SELF, "blob:", "data:"];

/** Lets a browser run the app, and load nothing from anywhere else. */
export async function useSecurityHeaders(app: FastifyInstance, allowOrigin?: string) {
  await app.register(helmet, {
    // Helmet's defaults would upgrade every request to HTTPS, which a demo does not have.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The barcode reader is WebAssembly, and React Native for Web writes its styles inline.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: OWN_FILES,
        connectSrc: OWN_FILES,
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    frameguard: { action: "deny" },
    // The hosts below a university's are not ours to speak for.
    hsts: { includeSubDomains: false },
  });
  if (allowOrigin) {
    await app.register(cors, {
      origin: [new URL(allowOrigin).origin],
      methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    });
  }
}
