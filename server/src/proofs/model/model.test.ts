import { randomUUID } from "node:crypto";
import { DAY, type CheckIn, type RefusalBody } from "@library-patron/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import type { Reply } from "../../testing/client";
import { brokenInvariants, dumpTables, tableNames } from "../../testing/invariants";
import { testLibrary } from "../../testing/testLibrary";
import { MOVES } from "./moves";
import { LIMITS } from "./PaperLibrary";
import { World } from "./World";

const STEPS = Number(process.env.MODEL_STEPS ?? 1000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS_A_GAME = 100;

/** Each deadline exactly, so that the extra millisecond crosses it. */
const JUMPS = [1, 1, DAY, 3 * DAY, 3 * DAY, 21 * DAY, 35 * DAY];
const COMMON = ["borrow", "borrow", "renew", "renew", "checkIn", "joinQueue", "joinQueue"] as const;
const KINDS = [
  ...COMMON,
  ...(Object.keys(MOVES) as (keyof typeof MOVES)[]),
  "jump",
  "jump",
] as const;

const die = fc.noBias(fc.nat(999));
const steps = fc.record({
  kind: fc.noBias(fc.constantFrom(...KINDS)),
  who: die,
  which: die,
  replay: fc.boolean(),
});
type Step = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

const outcomeOf = ({ status, body }: Reply) =>
  status === 200 ? ((body as Partial<CheckIn>).outcome ?? "ok") : (body as RefusalBody).error.code;

async function play(world: World, tables: string[], { kind, who, which, replay }: Step) {
  const { kit, paper, patrons } = world;
  const pick = <Item>(items: Item[]) => items[which % items.length];
  if (kind === "jump") {
    // Nothing is read afterwards, so the next call has to notice lapsed holds by itself.
    kit.clock.set((paper.now += pick(JUMPS)!));
    return "ok";
  }

  const seat = who % patrons.length;
  const lapsed = paper.settle();
  const move = await MOVES[kind](world, {
    patron: patrons[seat]!,
    copy: pick(paper.copies)!,
    pick,
  });
  if (!move) {
    await kit.staff.loans();
    return "nothing to do";
  }
  const mayChange = lapsed > 0 || move.scanned?.missing;
  const before = await dumpTables(kit.db, tables);
  const key = randomUUID();
  const reply = await move.send(key);
  const outcome = outcomeOf(reply);
  expect(outcome).toBe(move.onPaper());

  if (reply.status !== 200) {
    if (!mayChange) expect(await dumpTables(kit.db, tables)).toEqual(before);
  } else if (kind === "deleteAccount") {
    patrons[seat] = await kit.patron();
  } else if (replay) {
    const after = await dumpTables(kit.db, tables);
    expect(await move.send(key)).toEqual(reply);
    expect(await dumpTables(kit.db, tables)).toEqual(after);
  }
  await world.expectPositionsFromOne();
  return lapsed > 0 ? "after an expiry" : outcome;
}

test(
  `${STEPS} random steps agree with the model and keep the invariants`,
  { timeout: STEPS * 300 },
  async () => {
    const kit = await testLibrary({ settings: LIMITS });
    const [dropPoint, tables] = [await kit.machine("drop_point"), await tableNames(kit.db)];
    const seen = new Set<string>();
    let played = 0;

    const games = fc.array(steps, { minLength: STEPS_A_GAME, maxLength: STEPS_A_GAME });
    const property = fc.asyncProperty(games, async (game) => {
      const world = await World.reset(kit, dropPoint);
      for (const [index, step] of game.entries()) {
        try {
          seen.add(await play(world, tables, step));
          expect(await brokenInvariants(kit.library.store)).toEqual([]);
          await world.expectSameRecords();
        } catch (cause) {
          throw new Error(`Step ${index}: ${JSON.stringify(step)}`, { cause });
        }
        played++;
      }
    });
    const numRuns = Math.ceil(STEPS / STEPS_A_GAME);
    await fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });

    // Guards against dice that never reach the interesting cases.
    expect(played).toBeGreaterThanOrEqual(STEPS);
    expect([...seen]).toEqual(
      expect.arrayContaining([
        ...["has_overdue", "loan_limit", "held_for_another", "already_yours", "open_loans"],
        ...["renewal_limit", "too_overdue", "reserved_by_others", "return_pending"],
        ...["already_reserved", "hold_shelf", "needs_staff", "after an expiry"],
      ]),
    );
  },
);
