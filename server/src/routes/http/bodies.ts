import type { FastifyInstance } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import type { ZodType } from "zod";
import { Refusal } from "../../rules/refusal";

/** JSON in and out, through the contract's schemas. */
export function useContractBodies(app: FastifyInstance): void {
  app.setValidatorCompiler(validatorCompiler);
  // Parsing drops every field that the contract does not name, so no column can leak by accident.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(schema.parse(answer)),
  );

  // Many HTTP clients name a content type on a POST or DELETE that has no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null)),
  );
  app.addContentTypeParser<string>("*", { parseAs: "string" }, (_request, body, done) =>
    done(body ? Refusal.ofField("Content-Type", "Send application/json") : null),
  );
}
