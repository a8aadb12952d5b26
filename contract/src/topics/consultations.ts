export const consultationRefusals = {} as const;
export const consultationsAtHome = {};
