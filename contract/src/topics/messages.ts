export const messageRefusals = {} as const;
