export function watchConnection(listener: (connected: boolean) => void): () => void {
  const report = () => listener(navigator.onLine);
  const events = ["online", "offline"];
  events.forEach((name) => addEventListener(name, report));
  report();
  return () => events.forEach((name) => removeEventListener(name, report));
}
