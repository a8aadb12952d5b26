import { checkInCalls, toIso, type CheckIn } from "@library-patron/contract";
import { checkIn } from "../../controllers/circulation/checkIn";
import { readScope, type Caller, type Library, type Scope } from "../../controllers/library";
import { performAction } from "../../controllers/perform";
import { Refusal } from "../../rules/refusal";
import { formatSipDate, parseSipDate } from "./dates";
import type { Request, Response } from "./messages";

/** One letter for each of SIP2's 16 exchanges: check-in, status, resend and login are served. */
const SUPPORTED_MESSAGES = "NNYNYYYNNNNNNNNN";
/** In tenths of a second, the app's own patience. */
const TIMEOUT = "150";
const RETRIES = "003";

/** The fixed fields ok, resensitize, magnetic media and alert; and the alert's type. */
const VERDICTS: Record<CheckIn["outcome"], { flags: string; CV?: string; AF?: string }> = {
  reshelve: { flags: "1YUN" },
  hold_shelf: { flags: "1YUY", CV: "01" },
  needs_staff: { flags: "0NUY", CV: "99", AF: "Staff will check this return" },
};

type Moment = Pick<Scope, "now"> & { timeZone: string };

function statusResponse(online: boolean, { now, timeZone }: Moment, name = ""): Response {
  // Online, check-in; then no checkout, renewal or status update; and stored returns are taken.
  const flags = `${online ? "YY" : "NN"}NNNY`;
  return {
    head: `98${flags}${TIMEOUT}${RETRIES}${formatSipDate(now, timeZone)}2.00`,
    fields: { AO: name, AM: name || undefined, BX: SUPPORTED_MESSAGES },
  };
}

export async function answerStatus(library: Library): Promise<Response> {
  const { now, settings } = await readScope(library);
  return statusResponse(true, { now, timeZone: settings.timeZone }, settings.libraryName);
}

export const offlineStatus = (moment: Moment): Response => statusResponse(false, moment);

/** A live check-in happens now. Only "no block", which marks a stored return, brings a date. */
function reportedTime({ fixed }: Request, timeZone: string): string | undefined {
  if (fixed[0] !== "Y") return undefined;
  const at = parseSipDate(fixed.slice(19), timeZone) ?? parseSipDate(fixed.slice(1, 19), timeZone);
  return at === undefined ? undefined : toIso(at);
}

function checkInResponse(
  { fields }: Request,
  { now, timeZone }: Moment,
  { flags, ...extra }: { flags: string } & Response["fields"],
): Response {
  return {
    head: `10${flags}${formatSipDate(now, timeZone)}`,
    fields: { AO: fields.get("AO") ?? "", AB: fields.get("AB") ?? "", AQ: "", ...extra },
  };
}

export const refusedCheckIn = (request: Request, moment: Moment, reason: string): Response =>
  checkInResponse(request, moment, { ...VERDICTS.needs_staff, AF: reason });

export function answerCheckIn(library: Library, caller: Caller, request: Request) {
  return performAction(library, caller, async (scope) => {
    const { timeZone } = scope.settings;
    const barcode = checkInCalls.checkIn.body.shape.barcode.safeParse(request.fields.get("AB"));
    if (!barcode.success) throw new Refusal("unknown_barcode");
    const copy = await checkIn(scope, {
      barcode: barcode.data,
      returnedAt: reportedTime(request, timeZone),
    });
    return checkInResponse(
      request,
      { now: scope.now, timeZone },
      {
        AQ: copy.location,
        AJ: copy.title,
        CS: copy.shelfMark || undefined,
        ...VERDICTS[copy.outcome],
      },
    );
  });
}
