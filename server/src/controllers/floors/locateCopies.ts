import type { Copy } from "@library-patron/contract";
import type { Scope } from "../library";

type Locate = (copy: Pick<Copy, "location" | "shelfMark">) => Pick<Copy, "floorId" | "pinId">;

/** Gives a function that finds a copy's shelf pin. */
export const copyLocator: (scope: Scope) => Promise<Locate> = async () => () => ({
  floorId: null,
  pinId: null,
});
