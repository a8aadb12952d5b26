import type { PreparedTitle } from "../reading/prepare";
import type { ExportedCopy } from "../records";
import type { Report } from "../Report";
import type { FirstSeen } from "./FirstSeen";
import type { Pace } from "./Pace";

/** A record that is fit to be mirrored, without the barcodes that earlier records took. */
export interface Incoming {
  position: number;
  /** The position of the first record or row of the same title; usually its own. */
  firstPosition: number;
  title: PreparedTitle;
  copies: ExportedCopy[];
}

/** What one import knows as it goes through a file. */
export interface Run {
  pace: Pace;
  dryRun: boolean;
  report: Report;
  /** Items up to this serial number were there before the import began. */
  lastOldSerial: number;
  lastSerial: number;
  /** Into an empty catalogue, nothing needs to be looked up. */
  hadCopies: boolean;
  /** By serial number: an old item is recognised by at most one title of the file. */
  claimed: Uint8Array;
  /**
   * By position: the serial number of the record's item, or, while that is undecided, minus the
   * position at which its title first stands.
   */
  serialAt: number[];
  /** By the first position of an undecided title: the old items that have its later rows' copies. */
  laterOwners: Map<number, Set<number>>;
  barcodes: FirstSeen;
  identities: FirstSeen;
  /** Barcodes of records that were left out, which the export therefore still lists. */
  spared: Set<string>;
}

export const isUndecided = (serial = 0) => serial < 0;
