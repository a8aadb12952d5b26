/** Orders names as people expect, with "PC 2" before "PC 10", whatever the server's locale. */
export const alphabetically = new Intl.Collator("en", { numeric: true }).compare;
