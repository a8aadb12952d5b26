export const bookingRefusals = {} as const;
export const bookingsAtHome = {};
