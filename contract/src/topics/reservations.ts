import * as z from "zod";
import { call } from "../call";
import { byId, id, instant, listOf, text } from "../primitives";

export const reservationRefusals = {
  copy_available: [409, "A copy is on the shelf, so there is no need to reserve"],
  already_borrowed: [409, "You already have this title on loan"],
  already_reserved: [409, "You have already reserved this title"],
  reservation_closed: [409, "This reservation has ended"],
  not_ready: [409, "This reservation is not on the hold shelf"],
} as const;

export const reserveRefusalCode = z.enum([
  "not_for_loan",
  "already_borrowed",
  "already_reserved",
  "copy_available",
]);
export type ReserveRefusal = z.output<typeof reserveRefusalCode>;

export const reservationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  itemId: z.string(),
  title: z.string(),
  authors: z.array(z.string()),
  volume: z.string().nullable(),
  placedAt: instant,
  queuePosition: z.number().describe("1 for the first who waits; 0 unless waiting"),
  status: z.enum(["waiting", "ready", "collected", "cancelled", "expired"]),
  readyUntil: instant.nullable(),
  copyBarcode: z.string().nullable(),
  pickupCode: z.string().nullable().describe("On the label of the held copy"),
});
export type Reservation = z.output<typeof reservationSchema>;
export type ReservationStatus = Reservation["status"];

export const reservationCalls = {
  place: call({
    method: "POST",
    path: "/reservations",
    summary: "Join the queue for a title, or for one volume of it",
    access: "signed_in",
    body: z.object({ itemId: id, volume: text(0, 500).nullish() }),
    answer: reservationSchema,
  }),
  list: call({
    method: "GET",
    path: "/reservations",
    summary: "Your waiting and ready reservations",
    access: "signed_in",
    answer: listOf(reservationSchema),
  }),
  read: call({
    method: "GET",
    path: "/reservations/:id",
    summary: "One of your reservations",
    access: "signed_in",
    params: byId,
    answer: reservationSchema,
  }),
  cancel: call({
    method: "DELETE",
    path: "/reservations/:id",
    summary: "Cancel a reservation",
    access: "signed_in",
    params: byId,
    answer: reservationSchema,
  }),
};
