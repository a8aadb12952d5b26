import type { ResourceKind, RoomCommand, RoomDevice } from "@library-patron/contract";
import type { Flag } from "../flags";

export interface ResourceRow {
  id: string;
  kind: ResourceKind;
  name: string;
  floorId: string | null;
  pinId: string | null;
  capacity: number;
  smart: Flag;
  removedAt: number | null;
}

/** Beside its times, a booking keeps the last value that each device confirmed. */
export interface BookingRow extends Record<RoomDevice, string | null> {
  id: string;
  resourceId: string;
  userId: string;
  start: number;
  end: number;
  checkInBy: number;
  checkedInAt: number | null;
  /** Why it stopped short. A no-show is one from its deadline on, even before this says so. */
  outcome: "released" | "cancelled" | "no_show" | null;
  releasedAt: number | null;
}

export interface BookingTables {
  resources: ResourceRow;
  bookings: BookingRow;
  roomCommands: Omit<RoomCommand, "sentAt"> & { sentAt: number };
}
