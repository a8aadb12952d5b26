import {
  CHECK_IN_BEFORE,
  toIso,
  toIsoOrNull,
  type Booking,
  type Resource,
} from "@library-patron/contract";
import type { BookingRow, ResourceRow } from "../../models/tables/bookings";
import { bookingStatus } from "../../rules/bookings";

export function resourceView(row: Omit<ResourceRow, "removedAt">): Resource {
  const { id, kind, name, floorId, pinId, capacity, smart } = row;
  return { id, kind, name, floorId, pinId, capacity, smart: smart === 1 };
}

export function bookingView(row: BookingRow, resource: Resource, now: number): Booking {
  const { id, resourceId, userId, lights, screen, ac } = row;
  return {
    id,
    resourceId,
    userId,
    start: toIso(row.start),
    end: toIso(row.end),
    status: bookingStatus(row, now),
    checkedInAt: toIsoOrNull(row.checkedInAt),
    checkInFrom: toIso(row.start - CHECK_IN_BEFORE),
    checkInBy: toIso(Math.min(row.checkInBy, row.end)),
    cancelled: row.outcome === "cancelled",
    resource,
    devices: { lights, screen, ac },
  };
}
