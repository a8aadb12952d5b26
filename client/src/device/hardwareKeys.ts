/** Whether focusing a field is free, or raises a keyboard over half the screen. */
export const hasHardwareKeys = (): boolean => false;

/** A phone delivers keys to the focused field only. Returns a function that stops listening. */
export const listenToStrayKeys: (onCharacter: () => void) => () => void = () => () => undefined;
