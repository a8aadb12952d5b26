import { accountCalls, deskCalls, HOUR, patronCalls } from "@library-patron/contract";
import { describe, expect, test } from "vitest";
import { TEST_PASSWORD } from "../../testing/builders";
import { Client } from "../../testing/client";
import { libraryWithLoan } from "../../testing/situations";
import { testLibrary } from "../../testing/testLibrary";

const credentials = (email: string, password = TEST_PASSWORD) => ({ body: { email, password } });

describe("signing in", () => {
  test("ignores the case of an address and spaces around it, and stores only hashes", async () => {
    const { nobody, db } = await testLibrary();
    const { user } = await nobody.call(accountCalls.register, credentials(" Ana@Example.ORG "));
    expect(user).toMatchObject({ email: "ana@example.org", role: "patron", printBalance: 0 });
    expect(await nobody.refusal(accountCalls.register, credentials("ANA@example.org"))).toBe(
      "email_taken",
    );

    const { token } = await nobody.call(accountCalls.signIn, credentials("ana@EXAMPLE.org "));
    const stored = await db
      .selectFrom("users")
      .innerJoin("sessions", "userId", "id")
      .selectAll()
      .execute();
    expect(JSON.stringify(stored)).not.toContain(token);
    expect(stored.every(({ passwordHash }) => passwordHash.startsWith("$argon2id$"))).toBe(true);
  });

  test("slows down after five failures, for that account alone", async () => {
    const { nobody, patron, advance } = await testLibrary({ rateLimits: true });
    const [ana, ben] = [(await patron()).user.email, (await patron()).user.email];
    const guesses = Array.from({ length: 7 }, () =>
      nobody.refusal(accountCalls.signIn, credentials(ana, "guess")),
    );
    expect((await Promise.all(guesses)).sort()).toEqual([
      ...Array(2).fill("too_many_attempts"),
      ...Array(5).fill("wrong_credentials"),
    ]);
    expect((await nobody.send(accountCalls.signIn, credentials(ana))).status).toBe(429);
    expect((await nobody.send(accountCalls.signIn, credentials(ben))).status).toBe(200);
    advance(2000);
    expect((await nobody.send(accountCalls.signIn, credentials(ana))).status).toBe(200);
  });

  test("lets 500 students behind one address try at once, but not without end", async () => {
    const { app } = await testLibrary({ rateLimits: true });
    // An empty body counts towards the limit like any other, and spares the test the hashing.
    const attempt = async () =>
      (await app.inject({ method: "POST", url: "/api/auth/login", body: {} })).statusCode;
    const statuses = await Promise.all(Array.from({ length: 2001 }, attempt));
    expect(statuses.filter((status) => status === 429)).toHaveLength(1);
  });

  test("ends with signing out", async () => {
    const ana = await (await testLibrary()).patron();
    await ana.call(accountCalls.signOut);
    expect(await ana.refusal(accountCalls.read)).toBe("unauthenticated");
  });
});

describe("passwords", () => {
  test("a change ends the other sessions, and its retry is answered", async () => {
    const { nobody, patron, transport } = await testLibrary();
    const ana = await patron();
    const tablet = new Client(
      transport,
      (await nobody.call(accountCalls.signIn, credentials(ana.user.email))).token,
    );
    const change = {
      body: { currentPassword: TEST_PASSWORD, password: "a new password" },
      key: "k",
    };
    await ana.call(accountCalls.changePassword, change);
    await ana.call(accountCalls.changePassword, change);

    expect(await tablet.refusal(accountCalls.read)).toBe("unauthenticated");
    expect(await ana.refusal(accountCalls.changePassword, { body: change.body })).toBe(
      "wrong_password",
    );
  });

  test("a reset code works once, for one account, for a day", async () => {
    const { nobody, patron, staff, advance } = await testLibrary();
    const ana = await patron();
    const issue = async () => (await staff.call(patronCalls.issueResetCode, { params: ana })).code;
    const reset = (code: string, email = ana.user.email) => ({
      body: { email, code, password: "a new password" },
    });

    const lapsed = await issue();
    advance(24 * HOUR + 1);
    expect(await nobody.refusal(accountCalls.resetPassword, reset(lapsed))).toBe(
      "wrong_reset_code",
    );
    const code = await issue();
    expect(await nobody.refusal(accountCalls.resetPassword, reset(code, staff.user.email))).toBe(
      "wrong_reset_code",
    );
    await nobody.call(accountCalls.resetPassword, reset(code.toLowerCase().replaceAll("-", " ")));
    expect(await nobody.refusal(accountCalls.resetPassword, reset(code))).toBe("wrong_reset_code");
    expect(await ana.refusal(accountCalls.read)).toBe("unauthenticated");
  });
});

describe("the profile", () => {
  test("grants no role, balance or verification", async () => {
    const ana = await (await testLibrary()).patron();
    const body = { patronType: "staff", role: "staff", printBalance: 999, verified: true } as const;
    expect(await ana.call(accountCalls.change, { body })).toMatchObject({
      patronType: "staff",
      role: "patron",
      printBalance: 0,
      verified: false,
    });
  });

  test("is deleted only without open loans, which stay as anonymous history", async () => {
    const { ana, staff, barcode, db } = await libraryWithLoan();
    expect(await ana.refusal(accountCalls.remove)).toBe("open_loans");
    await staff.checkIn(barcode);
    await ana.call(accountCalls.remove);
    expect(await db.selectFrom("loans").select("userId").execute()).toEqual([{ userId: null }]);
    expect(await ana.refusal(accountCalls.read)).toBe("unauthenticated");
  });

  test("passes its held copy on when deleted", async () => {
    const { ben, staff, patron, itemId, barcode } = await libraryWithLoan();
    const cleo = await patron();
    for (const person of [ben, cleo]) await person.reserve(itemId);
    await staff.checkIn(barcode);
    await ben.call(accountCalls.remove);
    expect((await staff.call(deskCalls.holds)).results).toMatchObject([
      { patron: { id: cleo.id } },
    ]);
  });
});
