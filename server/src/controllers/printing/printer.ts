import type { PrintableType } from "@library-patron/contract";

export interface Printout {
  /** Our job's id, under which the printer lists it. */
  id: string;
  fileType: PrintableType;
  bytes: Buffer;
  copies: number;
  colour: boolean;
  duplex: boolean;
}

/** A `held` job waits for someone at the printer, and lets others pass. */
export type PrinterJobState = "active" | "held" | "done" | "failed";

/** Each method throws when the printer gives no usable answer. */
export interface Printer {
  /** The jobs of ours that the printer still remembers, by our ids. */
  jobs(): Promise<Map<string, PrinterJobState>>;
  /** `busy` means that it took nothing and may be asked again. */
  print(printout: Printout): Promise<"accepted" | "busy" | { rejected: string }>;
}

/** `print` answers or throws within this time. */
export const PRINT_TIMEOUT_MS = 90_000;
