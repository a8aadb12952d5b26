import type { CopyStatus, Session, User } from "@library-patron/contract";
import { changeProfile } from "../controllers/accounts/profile";
import { hashPassword } from "../controllers/accounts/secrets";
import { createUser, openSession } from "../controllers/accounts/sessions";
import { inTransaction, type Library } from "../controllers/library";
import { flag } from "../models/flags";
import { newId } from "../models/ids";
import { storedBarcodeKey } from "../rules/barcodes";

export const TEST_PASSWORD = "correct horse battery";

let serial = 0;
let passwordHash: Promise<string> | undefined;

/** An account with a complete profile and a token. All share one hash, which keeps tests quick. */
export async function addAccount(
  library: Library,
  wanted: Partial<Pick<User, "name" | "email" | "role">> = {},
): Promise<Session> {
  const number = ++serial;
  const {
    role = "patron",
    name = `Reader ${number}`,
    email = `reader${number}@example.org`,
  } = wanted;
  const account = {
    email,
    role,
    passwordHash: await (passwordHash ??= hashPassword(TEST_PASSWORD)),
  };
  return inTransaction(library, async (scope) => {
    const { id } = await createUser(scope, account);
    return openSession(scope, await changeProfile(scope, id, { name, patronType: "student" }));
  });
}

export interface CopyPlan {
  barcode?: string;
  volume?: string;
  status?: CopyStatus;
  loanable?: boolean;
  shelfMark?: string;
  location?: string;
}

export interface TitlePlan {
  title?: string;
  /** How many plain copies, or a plan for each. */
  copies?: number | CopyPlan[];
}

/** A title with copies, for circulation. Search does not find it: import a file for that. */
export async function addTitle(
  { store }: Library,
  { title = `Title ${++serial}`, copies = 1 }: TitlePlan = {},
) {
  const itemId = newId();
  const plans =
    typeof copies === "number" ? Array.from({ length: copies }, (): CopyPlan => ({})) : copies;
  const rows = plans.map(
    ({ barcode = `T${++serial}-`, status = "available", loanable = true, ...plan }) => ({
      volume: "",
      shelfMark: "",
      location: "",
      ...plan,
      barcode,
      barcodeKey: storedBarcodeKey(barcode),
      itemId,
      status,
      loanable: flag(loanable),
    }),
  );
  await store.transact(async (db) => {
    await db
      .insertInto("items")
      .values({ id: itemId, title, authors: "[]", subjects: "[]", format: "book" })
      .execute();
    if (rows.length > 0) await db.insertInto("copies").values(rows).execute();
  });
  const barcodes = rows.map((row) => row.barcode);
  return { itemId, title, barcodes, barcode: barcodes[0] ?? "" };
}
