import type { KeyHandlers } from "./hardwareKeys";

export const hasHardwareKeys = (): boolean => matchMedia("(pointer: fine)").matches;

export function listenToKeys({ onStrayCharacter }: KeyHandlers): () => void {
  function listener({ key, target, ctrlKey, metaKey }: KeyboardEvent) {
    if (ctrlKey || metaKey || document.querySelector("[aria-modal]")) return;
    const inField = target instanceof Element && target.matches("input, textarea");
    if (key.length === 1 && key !== " " && !inField) onStrayCharacter();
  }
  // While capturing, because fields stop their keys from bubbling.
  document.addEventListener("keydown", listener, true);
  return () => document.removeEventListener("keydown", listener, true);
}
