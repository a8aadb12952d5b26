import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import type { Library } from "../../controllers/library";
import { Refusal } from "../../rules/refusal";

function fromValidation({ validation = [], validationContext = "body" }: FastifyError): Refusal {
  const problems = validation.map(({ instancePath, message = "Not valid" }) => {
    return [instancePath.slice(1).replaceAll("/", ".") || validationContext, message] as const;
  });
  const message = problems
    .slice(0, 5)
    .map((problem) => problem.join(": "))
    .join("; ");
  return new Refusal(
    "invalid_input",
    { fields: Object.fromEntries(problems.slice(0, 50)) },
    message,
  );
}

function asRefusal(error: FastifyError, { store }: Library): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return fromValidation(error);
  if (store.isOutage(error)) return new Refusal("storage_unavailable");
  const status = error.statusCode ?? 500;
  if (status === 404) return new Refusal("not_found");
  if (status === 413) return new Refusal("too_large");
  if (status === 429) return new Refusal("rate_limited");
  return status < 500
    ? new Refusal("invalid_input", undefined, error.message)
    : new Refusal("internal_error");
}

/** Whatever goes wrong, the caller gets a coded refusal and none of the server's insides. */
export const errorHandler =
  (library: Library) => (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const refusal = asRefusal(error, library);
    if (refusal.status >= 500) request.log.error({ err: error }, refusal.message);
    const wait = refusal.details?.retryAfterSeconds;
    if (wait) reply.header("retry-after", wait);
    return reply.status(refusal.status).send(refusal.body);
  };
