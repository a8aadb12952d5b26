import { createSlot } from "./slot";

interface Question {
  title: string;
  message?: string;
  /** A verb that says what will happen. */
  confirmLabel: string;
  cancelLabel?: string;
}

export const questionSlot = createSlot<Question & { answer: (yes: boolean) => void }>();

/** Asks in a modal card. Not from inside another modal: iOS shows one at a time. */
export function confirm(question: Question): Promise<boolean> {
  questionSlot.get()?.answer(false);
  return new Promise((resolve) => {
    questionSlot.set({
      ...question,
      answer(yes) {
        questionSlot.set(undefined);
        resolve(yes);
      },
    });
  });
}
