export const openInNewTab = (url: string): void =>
  void window.open(url, "_blank", "noopener,noreferrer");
