import { authenticate } from "../../controllers/accounts/callers";
import { readScope, type Caller, type Library } from "../../controllers/library";
import { Refusal } from "../../rules/refusal";
import { answerCheckIn, answerStatus, offlineStatus, refusedCheckIn } from "./answers";
import { formatResponse, parseRequest, type Request, type Response } from "./messages";

const MAX_FAILED_LOGINS = 3;
const PLEASE_RESEND: Response = { head: "96" };

/** What one connection has said and been told. It knows nothing of sockets. */
export class Conversation {
  /** Set when the connection should close after the answer in hand. */
  ended = false;
  private caller?: Caller;
  private failedLogins = 0;
  private timeZone = "UTC";
  private lastAnswer?: string;
  private repeatable?: { line: Buffer; answer: string };

  constructor(
    private readonly library: Library,
    private readonly onError: (error: unknown) => void,
  ) {}

  get loggedIn(): boolean {
    return this.caller !== undefined;
  }

  /** The answer to one message. SIP2 has none for a message that is not served. */
  async hear(line: Buffer): Promise<string | undefined> {
    const { request, sequence, checksummed } = parseRequest(line);
    if (request === "unsupported") return undefined;
    const resend = formatResponse(PLEASE_RESEND, { checksummed });
    if (request === "garbled") return (this.lastAnswer = resend);
    if (request.code === "97") return this.lastAnswer ?? resend;
    if (this.repeatable?.line.equals(line)) return (this.lastAnswer = this.repeatable.answer);

    this.repeatable = undefined;
    const say = (response: Response) =>
      (this.lastAnswer = formatResponse(response, { sequence, checksummed }));
    try {
      const answer = say(await this.carryOut(request));
      // Without error detection, a repeat cannot be told from the same copy coming back again.
      if (sequence || checksummed) this.repeatable = { line, answer };
      return answer;
    } catch (error) {
      // A failure changed nothing, so its repeat is tried afresh.
      return say(this.explain(request, error));
    }
  }

  private async carryOut(request: Request): Promise<Response> {
    if (request.code === "93") return this.logIn(request.fields.get("CO") ?? "");
    if (request.code === "99") return answerStatus(this.library);
    if (!this.caller) throw new Refusal("unauthenticated");
    return answerCheckIn(this.library, this.caller, request);
  }

  private async logIn(password: string): Promise<Response> {
    this.caller = undefined;
    const caller = await authenticate(this.library, password.trim());
    if (caller?.role !== "drop_point") throw new Refusal("wrong_credentials");
    // Kept for dating refusals, which must be possible while the database is away.
    this.timeZone = (await readScope(this.library)).settings.timeZone;
    this.caller = caller;
    return { head: "941" };
  }

  private explain(request: Request, error: unknown): Response {
    const { code, message } = error instanceof Refusal ? error : this.report(error);
    if (code === "wrong_credentials") this.ended = ++this.failedLogins >= MAX_FAILED_LOGINS;
    if (code === "unauthenticated" && this.loggedIn) this.ended = true;

    const moment = { now: this.library.clock.now(), timeZone: this.timeZone };
    if (request.code === "93") return { head: "940" };
    return request.code === "99" ? offlineStatus(moment) : refusedCheckIn(request, moment, message);
  }

  private report(error: unknown): Refusal {
    this.onError(error);
    const outage = this.library.store.isOutage(error);
    return new Refusal(outage ? "storage_unavailable" : "internal_error");
  }
}
