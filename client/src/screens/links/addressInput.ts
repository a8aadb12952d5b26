export const ADDRESS_INPUT = {
  name: "url",
  inputMode: "url",
  placeholder: "https://",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;
