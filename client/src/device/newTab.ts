/** Only the web build has tabs; a phone shows the page in `WebPage`. */
export const openInNewTab: ((url: string) => void) | undefined = undefined;
