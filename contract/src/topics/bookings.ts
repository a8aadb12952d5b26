import * as z from "zod";
import { call } from "../call";
import { byId, calendarDate, id, instant, listOf, periodInput, text } from "../primitives";
import { patronBrief } from "./accounts";
import { MAX_ROOM_CAPACITY, resourceKind, resourceSchema } from "./resources";

export const bookingRefusals = {
  not_whole_slots: [409, "Bookings are whole 30-minute slots"],
  slot_passed: [409, "That time has passed"],
  too_far_ahead: [409, "You can book up to 7 days ahead"],
  slot_taken: [409, "That time is already taken"],
  own_overlap: [409, "You already have a booking at that time"],
  daily_limit: [409, "Daily limit reached"],
  check_in_too_early: [409, "Check-in opens 10 minutes before the start"],
  booking_closed: [409, "This booking has ended"],
  not_smart: [409, "This room has no controls"],
  not_checked_in: [409, "Check in to use the room's controls"],
  room_in_use: [409, "The room is still in use; its controls are yours from the start"],
  too_many_resources: [409, "The library has as many rooms and PCs as it can list"],
} as const;
export type BookingRefusal = keyof typeof bookingRefusals;
const refusalCode = z.enum(Object.keys(bookingRefusals) as BookingRefusal[]);

export const AC_RANGE = { min: 16, max: 30 } as const;
const roomDevice = z.enum(["lights", "screen", "ac"]);
export type RoomDevice = z.output<typeof roomDevice>;

const degrees = z
  .union([z.number(), text(1, 10)])
  .pipe(z.coerce.number<number | string>().min(AC_RANGE.min).max(AC_RANGE.max).multipleOf(0.5));
const roomOrder = z.discriminatedUnion("device", [
  z.object({ device: z.enum(["lights", "screen"]), value: z.enum(["on", "off"]) }),
  z.object({ device: z.literal("ac"), value: degrees.describe("Degrees Celsius") }),
]);
export type RoomOrder = z.output<typeof roomOrder>;

const roomCommandSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  device: roomDevice,
  value: z.string(),
  sentAt: instant,
  result: z.enum(["ok", "failed", "pending"]),
});
export type RoomCommand = z.output<typeof roomCommandSchema>;

const bookingSchema = z.object({
  id: z.string(),
  resourceId: z.string(),
  userId: z.string(),
  start: instant,
  end: instant,
  status: z.enum(["booked", "checked_in", "released", "no_show", "completed"]),
  checkedInAt: instant.nullable(),
  checkInFrom: instant,
  checkInBy: instant,
  cancelled: z.boolean().describe("Released because staff removed the room or PC"),
  resource: resourceSchema,
  devices: z
    .record(roomDevice, z.string().nullable())
    .describe("The last value that each device confirmed during this booking"),
});
export type Booking = z.output<typeof bookingSchema>;

export const ownBookingSchema = bookingSchema.extend({
  extendRefusal: refusalCode.nullable().describe("Why extending now would fail"),
});
export type OwnBooking = z.output<typeof ownBookingSchema>;

const newBooking = z.object({ resourceId: id, ...periodInput });
export type NewBooking = z.output<typeof newBooking>;

const availabilityQuery = z.object({
  kind: resourceKind,
  date: calendarDate,
  people: z.coerce.number<number>().int().min(1).max(MAX_ROOM_CAPACITY).default(1),
});
export type AvailabilityQuery = z.output<typeof availabilityQuery>;

const takenTime = z.object({
  start: instant,
  end: instant,
  bookingId: z.string().nullable().describe("Only for your own"),
});
const availabilitySchema = z.object({
  date: z.string(),
  minutesLeft: z.number().describe("Of your allowance for this kind and date"),
  resources: z.array(resourceSchema.extend({ taken: z.array(takenTime) })),
});
export type Availability = z.output<typeof availabilitySchema>;

const onOwnBooking = { access: "signed_in", params: byId, answer: ownBookingSchema } as const;

export const bookingCalls = {
  availability: call({
    method: "GET",
    path: "/availability",
    summary: "When each room or PC is taken on a date, without saying by whom",
    access: "signed_in",
    query: availabilityQuery,
    answer: availabilitySchema,
  }),
  book: call({
    method: "POST",
    path: "/bookings",
    summary: "Book a room or PC",
    access: "signed_in",
    body: newBooking,
    answer: ownBookingSchema,
  }),
  list: call({
    method: "GET",
    path: "/bookings",
    summary: "Your bookings that are under way or still to come, soonest first",
    access: "signed_in",
    answer: listOf(ownBookingSchema),
  }),
  read: call({
    ...onOwnBooking,
    method: "GET",
    path: "/bookings/:id",
    summary: "One of your bookings",
  }),
  checkIn: call({
    ...onOwnBooking,
    method: "POST",
    path: "/bookings/:id/check-in",
    summary: "Check in to a booking",
  }),
  extend: call({
    ...onOwnBooking,
    method: "POST",
    path: "/bookings/:id/extend",
    summary: "Add the next slot to a booking",
  }),
  release: call({
    ...onOwnBooking,
    method: "POST",
    path: "/bookings/:id/release",
    summary: "Give up a booking",
  }),
  command: call({
    method: "POST",
    path: "/bookings/:id/commands",
    summary: "Set a device of the smart room that you are checked in to",
    access: "signed_in",
    params: byId,
    body: roomOrder,
    answer: roomCommandSchema,
  }),
  ofResource: call({
    method: "GET",
    path: "/resources/:id/bookings",
    summary: "Who is coming to a room or PC",
    access: "staff",
    params: byId,
    answer: listOf(bookingSchema.extend({ attendee: patronBrief })),
  }),
};
