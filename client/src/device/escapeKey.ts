/** Phones have a back gesture instead. Returns a function that stops listening. */
export const listenToEscape: (onEscape: () => void) => () => void = () => () => undefined;
