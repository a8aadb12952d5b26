import {
  DONE,
  MAX_LINKS,
  type EResource,
  type EResourceInput,
  type Guide,
  type GuideInput,
} from "@library-patron/contract";
import { newId } from "../models/ids";
import type { LinkRow } from "../models/tables/links";
import { alphabetically } from "../rules/alphabet";
import { notFound, Refusal } from "../rules/refusal";
import { countRows } from "./counting";
import type { Scope } from "./library";

type Fields = Omit<LinkRow, "id" | "kind">;

/** A list of web addresses that staff keep. */
function linkList<Input, View>(
  kind: LinkRow["kind"],
  toFields: (input: Input) => Fields,
  view: (row: LinkRow) => View,
) {
  return {
    async list({ db }: Scope) {
      const rows = await db.selectFrom("links").selectAll().where("kind", "=", kind).execute();
      return { results: rows.sort((a, b) => alphabetically(a.name, b.name)).map(view) };
    },

    async add({ db }: Scope, input: Input) {
      if ((await countRows(db.selectFrom("links").where("kind", "=", kind))) >= MAX_LINKS)
        throw new Refusal("too_large", { limit: MAX_LINKS }, "The list is full");
      const row = { ...toFields(input), id: newId(), kind };
      await db.insertInto("links").values(row).execute();
      return view(row);
    },

    async change({ db }: Scope, id: string, input: Input) {
      const row = await db
        .updateTable("links")
        .set(toFields(input))
        .where((eb) => eb.and({ id, kind }))
        .returningAll()
        .executeTakeFirstOrThrow(notFound);
      return view(row);
    },

    async remove({ db }: Scope, id: string) {
      await db
        .deleteFrom("links")
        .where((eb) => eb.and({ id, kind }))
        .returning("id")
        .executeTakeFirstOrThrow(notFound);
      return DONE;
    },
  };
}

export const eResources = linkList<EResourceInput, EResource>(
  "e_resource",
  (input) => ({ ...input, subjects: JSON.stringify([...new Set(input.subjects)]) }),
  ({ kind, subjects, ...row }) => ({ ...row, subjects: JSON.parse(subjects) as string[] }),
);

export const guides = linkList<GuideInput, Guide>(
  "guide",
  ({ title, url }) => ({ name: title, url, description: "", subjects: "[]" }),
  ({ id, name, url }) => ({ id, title: name, url }),
);
