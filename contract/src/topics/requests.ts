export const requestRefusals = {} as const;
