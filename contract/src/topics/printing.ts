export const printRefusals = {} as const;
