export const en = {
  refusals: {},
};

export const de: typeof en = {
  refusals: {},
};
