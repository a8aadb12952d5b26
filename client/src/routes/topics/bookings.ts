import type { ScreenTable } from "../screenTable";

export type BookingParams = {
  Rooms: undefined;
  Pcs: undefined;
  Booking: { id: string };
};

export const bookingScreens: ScreenTable<BookingParams> = {};
