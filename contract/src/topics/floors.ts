export const floorRefusals = {} as const;
