import type { Locator, Page } from "playwright-core";

type Scope = Page | Locator;
type Name = string | RegExp;

// Screens lower in a stack stay in the page, hidden, so every locator asks for what is visible.
const visible = { visible: true };

/** A button or row whose name contains this. */
export const button = (scope: Scope, name: Name) => scope.getByRole("button", { name });

export const tab = (scope: Scope, name: Name) => scope.getByRole("tab", { name });

/** A card, by its title. */
export const card = (scope: Scope, name: Name) => scope.getByRole("group", { name });

/** An input with exactly this label. */
export const field = (scope: Scope, label: Name) =>
  scope.getByLabel(label, { exact: true }).and(scope.locator("input, textarea")).filter(visible);

/** Waits until this text is on screen. */
export const see = (scope: Scope, text: Name) =>
  scope.getByText(text).filter(visible).first().waitFor();

/** Waits until this text is off the screen. */
export const gone = (scope: Scope, text: Name) =>
  scope.getByText(text).filter(visible).first().waitFor({ state: "detached" });
