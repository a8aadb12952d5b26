export interface KeyHandlers {
  /** A character was typed outside any field. Focus one now, and it lands there. */
  onStrayCharacter: () => void;
  onEscape?: () => void;
}

/** Whether focusing a field is free, or raises a keyboard over half the screen. */
export const hasHardwareKeys = (): boolean => false;

/** A phone delivers keys to the focused field only. Returns a function that stops listening. */
export const listenToKeys: (handlers: KeyHandlers) => () => void = () => () => undefined;
