import { toIso, type RoomCommand, type RoomOrder } from "@library-patron/contract";
import { newId } from "../../models/ids";
import { bookingStatus } from "../../rules/bookings";
import { Refusal } from "../../rules/refusal";
import { inTransaction, type Caller, type CallerScope, type Library } from "../library";
import { performAction } from "../perform";
import { liveBookingsOf, loadOwnBooking } from "./records";

const ROOM_TIMEOUT_MS = 10_000;

async function openCommand(scope: CallerScope, bookingId: string, { device, value }: RoomOrder) {
  const { db, now } = scope;
  const { booking, resource } = await loadOwnBooking(scope, bookingId);
  if (!resource.smart) throw new Refusal("not_smart");
  if (bookingStatus(booking, now) !== "checked_in") throw new Refusal("not_checked_in");
  // An early check-in must not put out the lights on those still inside.
  const present = await liveBookingsOf(scope, [resource.id], { start: now, end: now + 1 });
  if (present.some((other) => other.userId !== booking.userId && other.checkedInAt !== null))
    throw new Refusal("room_in_use");

  const command = { id: newId(), bookingId, device, value: String(value), sentAt: now };
  await db
    .insertInto("roomCommands")
    .values({ ...command, result: "pending" })
    .execute();
  return { command, resource };
}

/** A command sets a state, so sending it twice does no harm and it needs no idempotency key. */
export async function commandRoom(
  library: Library,
  caller: Caller,
  { bookingId, order }: { bookingId: string; order: RoomOrder },
  onFailure: (cause: unknown) => void,
): Promise<RoomCommand> {
  const { command, resource } = await performAction(library, caller, (scope) =>
    openCommand(scope, bookingId, order),
  );
  const { id, device, value } = command;

  let result: RoomCommand["result"] = "ok";
  try {
    if (!library.rooms) throw new Error("No room controller is configured");
    await library.rooms.send(
      { commandId: id, roomId: resource.id, roomName: resource.name, device, value },
      AbortSignal.timeout(ROOM_TIMEOUT_MS),
    );
  } catch (cause) {
    result = "failed";
    onFailure(cause);
  }

  await inTransaction(library, async ({ db }) => {
    await db.updateTable("roomCommands").set({ result }).where("id", "=", id).execute();
    if (result === "ok")
      await db.updateTable("bookings").set(device, value).where("id", "=", bookingId).execute();
  });
  return { ...command, sentAt: toIso(command.sentAt), result };
}
