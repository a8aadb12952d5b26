import {
  accountCalls,
  checkInCalls,
  DAY,
  deskCalls,
  loanCalls,
  patronCalls,
  reservationCalls,
  toIso,
  type Call,
} from "@library-patron/contract";
import type { Client, Reply } from "../../testing/client";
import { circulationState } from "../../testing/invariants";
import { IN_LIBRARY, type Person } from "../../testing/person";
import type { PaperCopy, PaperLoan } from "./PaperLibrary";
import type { World } from "./World";

/** What the dice chose. A move uses the parts that it needs. */
interface Choice {
  patron: Person;
  copy: PaperCopy;
  pick<Item>(items: Item[]): Item | undefined;
}

/** One call: how to send it, and how the paper library plays it. */
interface Move {
  send(key: string): Promise<Reply>;
  onPaper(): string;
  /** The copy that is scanned; a missing one counts as found even if the call is refused. */
  scanned?: PaperCopy;
}

type Maker = (world: World, choice: Choice) => Promise<Move | undefined> | Move | undefined;

const borrow = ({ paper }: World, patron: Person, copy: PaperCopy): Move => ({
  send: (key) =>
    patron.send(loanCalls.borrow, { key, body: { ...IN_LIBRARY, barcode: copy.barcode } }),
  onPaper: () => paper.borrow(patron.id, copy),
  scanned: copy,
});

const onLoan =
  (
    call: Call & { params: typeof loanCalls.renew.params },
    onPaper: (world: World, loan: PaperLoan) => string,
  ): Maker =>
  async (world, { pick }) => {
    const loan = pick(world.paper.loans);
    if (!loan) return undefined;
    const { loans } = await circulationState(world.kit.db);
    const params = loans.find(({ copyBarcode }) => copyBarcode === loan.copy.barcode);
    const caller = call.access === "staff" ? world.kit.staff : world.owner(loan);
    return {
      send: (key) => caller.send(call, { key, params }),
      onPaper: () => onPaper(world, loan),
    };
  };

function checkIn({ paper }: World, caller: Client, copy: PaperCopy, at?: number): Move {
  const body = { barcode: copy.barcode, returnedAt: at === undefined ? undefined : toIso(at) };
  return {
    send: (key) => caller.send(checkInCalls.checkIn, { key, body }),
    onPaper: () => paper.checkIn(copy, at),
  };
}

const reserve = ({ paper }: World, patron: Person, copy: PaperCopy): Move => ({
  send: (key) =>
    patron.send(reservationCalls.place, {
      key,
      body: { itemId: copy.itemId, volume: copy.volume },
    }),
  onPaper: () => paper.reserve(patron.id, copy),
});

export const MOVES = {
  borrow: (world, { patron, copy }) => borrow(world, patron, copy),
  collect(world, { pick }) {
    const hold = pick(world.paper.reservations.filter(({ held }) => held));
    return hold?.held && borrow(world, world.owner(hold), hold.held.copy);
  },
  override({ kit, paper }, { patron, copy }) {
    const body = { barcode: copy.barcode, overrideReason: "Exams" };
    return {
      send: (key) => kit.staff.send(patronCalls.lend, { key, params: { id: patron.id }, body }),
      onPaper: () => paper.borrow(patron.id, copy, true),
      scanned: copy,
    };
  },
  renew: onLoan(loanCalls.renew, ({ paper }, loan) => paper.renew(loan)),
  requestReturn: onLoan(loanCalls.requestReturn, ({ paper }, loan) =>
    paper.setReturning(loan, true),
  ),
  withdrawReturn: onLoan(loanCalls.withdrawReturn, ({ paper }, loan) =>
    paper.setReturning(loan, false),
  ),
  writeOff: onLoan(deskCalls.writeOff, ({ paper }, loan) => paper.writeOff(loan)),
  checkIn: (world, { copy }) => checkIn(world, world.kit.staff, copy),
  reportLate: (world, { copy }) => checkIn(world, world.dropPoint, copy, world.paper.now - DAY),
  reserve: (world, { patron, copy }) => reserve(world, patron, copy),
  joinQueue(world, { patron, pick }) {
    const loan = pick(world.paper.loans);
    return loan && reserve(world, patron, loan.copy);
  },
  async cancel(world, { pick }) {
    const reservation = pick(world.paper.reservations);
    if (!reservation) return undefined;
    const { userId, like } = reservation;
    const params = (await circulationState(world.kit.db)).reservations.find(
      (row) => row.userId === userId && row.itemId === like.itemId && row.volume === like.volume,
    );
    return {
      send: (key) => world.owner(reservation).send(reservationCalls.cancel, { key, params }),
      onPaper: () => world.paper.cancel(reservation),
    };
  },
  markMissing: ({ kit, paper }, { copy }) => ({
    send: (key) => kit.staff.send(deskCalls.markMissing, { key, params: copy }),
    onPaper: () => paper.markMissing(copy),
  }),
  deleteAccount: ({ paper }, { patron }) => ({
    send: () => patron.send(accountCalls.remove),
    onPaper: () => paper.deleteAccount(patron.id),
  }),
} satisfies Record<string, Maker>;
