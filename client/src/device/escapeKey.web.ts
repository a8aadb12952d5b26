export function listenToEscape(onEscape: () => void): () => void {
  // Set by a press that the page itself got, and not one that closed a date picker or an IME.
  let pressed = false;
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };

  function down({ key, isComposing }: KeyboardEvent) {
    pressed = key === "Escape" && !isComposing && !document.querySelector("[aria-modal]");
  }
  // Dialogs close as the key comes up, so one that this press opens must not see that.
  function up(event: KeyboardEvent) {
    if (!pressed) return;
    pressed = false;
    event.stopPropagation();
    onEscape();
  }

  document.addEventListener("keydown", down, options);
  document.addEventListener("keyup", up, options);
  return () => listening.abort();
}
