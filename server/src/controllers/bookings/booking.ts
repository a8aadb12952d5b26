import {
  DAILY_ALLOWANCE,
  HOUR,
  spanOf,
  type NewBooking,
  type OwnBooking,
  type Resource,
  type Span,
} from "@library-patron/contract";
import { newId } from "../../models/ids";
import type { BookingRow } from "../../models/tables/bookings";
import { checkInDeadline, checkInRefusal, isLive, nextSlot } from "../../rules/bookings";
import { ensureForwards } from "../../rules/periods";
import { enforce, Refusal } from "../../rules/refusal";
import type { CallerScope } from "../library";
import {
  claimJudge,
  loadOwnBooking,
  loadOwnLiveBookings,
  saveBooking,
  settleNoShows,
  type Held,
} from "./records";
import { readResource } from "./resources";
import { bookingView } from "./views";

/** Makes bookings presentable to their owner, with the verdict on extending each. */
async function ownViewer(scope: CallerScope, all: Held[]) {
  const slots = all.map(({ booking }) => nextSlot(booking));
  const judge = await claimJudge(
    scope,
    all.map(({ resource }) => resource.id),
    {
      start: Math.min(...slots.map(({ start }) => start)),
      end: Math.max(...slots.map(({ end }) => end)),
    },
  );
  return ({ booking, resource }: Held): OwnBooking => ({
    ...bookingView(booking, resource, scope.now),
    extendRefusal: isLive(booking, scope.now)
      ? (judge(resource, nextSlot(booking)) ?? null)
      : "booking_closed",
  });
}

const ownView = async (scope: CallerScope, held: Held) => (await ownViewer(scope, [held]))(held);

export const readBooking = async (scope: CallerScope, id: string) =>
  ownView(scope, await loadOwnBooking(scope, id));

export async function listLiveBookings(scope: CallerScope): Promise<OwnBooking[]> {
  const live = await loadOwnLiveBookings(scope);
  return live.length > 0 ? live.map(await ownViewer(scope, live)) : [];
}

async function claim(scope: CallerScope, resource: Resource, wanted: Span) {
  const judge = await claimJudge(scope, [resource.id], wanted);
  const refusal = judge(resource, wanted);
  const limit = DAILY_ALLOWANCE[resource.kind] / HOUR;
  enforce(refusal, refusal === "daily_limit" ? { limit } : undefined);
  // Written down, so that a check-in at the last instant cannot succeed beside this claim.
  await settleNoShows(scope, resource.id);
}

export async function book(scope: CallerScope, request: NewBooking): Promise<OwnBooking> {
  const wanted = spanOf(request);
  ensureForwards(wanted);
  const resource = await readResource(scope, request.resourceId);
  await claim(scope, resource, wanted);
  const booking: BookingRow = {
    ...wanted,
    id: newId(),
    resourceId: resource.id,
    userId: scope.caller.id,
    checkInBy: checkInDeadline(wanted.start, scope.now),
    checkedInAt: null,
    outcome: null,
    releasedAt: null,
    lights: null,
    screen: null,
    ac: null,
  };
  await scope.db.insertInto("bookings").values(booking).execute();
  return ownView(scope, { booking, resource });
}

export async function checkInToBooking(scope: CallerScope, id: string): Promise<OwnBooking> {
  const held = await loadOwnBooking(scope, id);
  enforce(checkInRefusal(held.booking, scope.now));
  const checkedInAt = held.booking.checkedInAt ?? scope.now;
  return ownView(scope, await saveBooking(scope, held, { checkedInAt }));
}

async function loadLiveBooking(scope: CallerScope, id: string): Promise<Held> {
  const held = await loadOwnBooking(scope, id);
  if (!isLive(held.booking, scope.now)) throw new Refusal("booking_closed");
  return held;
}

export async function extendBooking(scope: CallerScope, id: string): Promise<OwnBooking> {
  const held = await loadLiveBooking(scope, id);
  const added = nextSlot(held.booking);
  await claim(scope, held.resource, added);
  return ownView(scope, await saveBooking(scope, held, { end: added.end }));
}

export async function releaseBooking(scope: CallerScope, id: string): Promise<OwnBooking> {
  const held = await loadLiveBooking(scope, id);
  return ownView(
    scope,
    await saveBooking(scope, held, { outcome: "released", releasedAt: scope.now }),
  );
}
