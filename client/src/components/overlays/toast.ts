import type { Tone } from "../status/tones";
import { createSlot } from "./slot";

interface ToastOptions {
  tone?: Tone;
  retry?: () => void;
}

export const toastSlot = createSlot<ToastOptions & { id: number; text: string }>();

let lastId = 0;

/** Shows a result at the foot of the screen, in place of the last. Returns its id. */
export function showToast(text: string, { tone = "good", retry }: ToastOptions = {}): number {
  toastSlot.set({ id: ++lastId, text, tone, retry });
  return lastId;
}

export function hideToast(id: number | undefined): void {
  if (toastSlot.get()?.id === id) toastSlot.set(undefined);
}
