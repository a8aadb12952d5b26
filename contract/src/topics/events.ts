export const eventRefusals = {} as const;
export const eventsAtHome = {};
