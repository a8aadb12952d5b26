const MB = 1024 * 1024;

export const MAX_FILE_BYTES = 16 * 1024 * MB;
/** ISO 2709 stops at 99,999 bytes, but systems export long-running serials well past that. */
export const MAX_RECORD_BYTES = 4 * MB;
export const MAX_CSV_ROW_BYTES = MB;
/** Rows of a CSV, or records of a MARC file. */
export const MAX_RECORDS = 12_000_000;

export const MAX_TITLE_LENGTH = 1000;
export const MAX_NAME_LENGTH = 300;
export const MAX_LABEL_LENGTH = 100;
export const MAX_URL_LENGTH = 2000;
/** Authors, subjects and ISBNs of one title, each. */
export const MAX_LIST_LENGTH = 100;

/** Of each kind. */
export const MAX_LISTED_PROBLEMS = 20_000;

export const inMegabytes = (bytes: number) => `${(bytes / MB).toLocaleString("en")} MB`;
