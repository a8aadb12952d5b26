export const hasHardwareKeys = (): boolean => matchMedia("(pointer: fine)").matches;

/** Reports a character that was typed outside any field. Focus one then, and it lands there. */
export function listenToStrayKeys(onCharacter: () => void): () => void {
  function listener({ key, target, ctrlKey, metaKey }: KeyboardEvent) {
    if (ctrlKey || metaKey || document.querySelector("[aria-modal]")) return;
    const inField = target instanceof Element && target.matches("input, textarea");
    if (key.length === 1 && key !== " " && !inField) onCharacter();
  }
  // While capturing, because fields stop their keys from bubbling.
  document.addEventListener("keydown", listener, true);
  return () => document.removeEventListener("keydown", listener, true);
}
