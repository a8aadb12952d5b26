import type { ComponentProps } from "react";
import { confirm } from "../overlays/confirm";
import { Button } from "./Button";

type Question = Parameters<typeof confirm>[0];

interface Props extends Omit<ComponentProps<typeof Button>, "onPress"> {
  /** Its `confirmLabel` is the button's label unless given. */
  question: Omit<Question, "confirmLabel"> & Partial<Question>;
  onConfirm: () => void;
}

/** An outlined button that asks before it acts. */
export function ConfirmButton({ question, onConfirm, ...button }: Props) {
  async function ask() {
    if (await confirm({ confirmLabel: button.label, ...question })) onConfirm();
  }
  return <Button variant="outlined" {...button} onPress={ask} />;
}
