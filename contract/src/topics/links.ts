import * as z from "zod";
import { call } from "../call";
import { byId, done, listOf, text, webAddress } from "../primitives";

/** Of each kind. The app loads a whole list and searches it on the phone. */
export const MAX_LINKS = 5000;

const eResourceInput = z.object({
  name: text(1, 200),
  description: text(0, 1000).default(""),
  url: webAddress,
  subjects: z.array(text(1, 100)).max(20).default([]),
});
export type EResourceInput = z.output<typeof eResourceInput>;

const eResourceSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  url: z.string(),
  subjects: z.array(z.string()),
});
export type EResource = z.output<typeof eResourceSchema>;

const guideInput = z.object({ title: text(1, 200), url: webAddress });
export type GuideInput = z.output<typeof guideInput>;

const guideSchema = z.object({ id: z.string(), title: z.string(), url: z.string() });
export type Guide = z.output<typeof guideSchema>;

const callsFor = <Body extends z.ZodType, Row extends z.ZodType>(
  path: string,
  noun: string,
  body: Body,
  answer: Row,
) => {
  const one = { path: `${path}/:id`, access: "staff", params: byId } as const;
  return {
    list: call({
      method: "GET",
      path,
      summary: `Every ${noun}, in alphabetical order`,
      access: "signed_in",
      answer: listOf(answer),
    }),
    add: call({ method: "POST", path, summary: `Add one ${noun}`, access: "staff", body, answer }),
    change: call({ ...one, method: "PUT", summary: `Change one ${noun}`, body, answer }),
    remove: call({ ...one, method: "DELETE", summary: `Remove one ${noun}`, answer: done }),
  };
};

export const eResourceCalls = callsFor(
  "/e-resources",
  "e-resource",
  eResourceInput,
  eResourceSchema,
);
export const guideCalls = callsFor("/guides", "research guide", guideInput, guideSchema);
