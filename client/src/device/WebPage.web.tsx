/** Most sites refuse to be framed, so the web build opens a tab instead and never shows this. */
export const WebPage = () => null;
