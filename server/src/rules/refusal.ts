import {
  REFUSALS,
  type RefusalBody,
  type RefusalCode,
  type RefusalDetails,
} from "@library-patron/contract";

/** A call that the server declines. Thrown inside a transaction, it undoes that transaction. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details?: RefusalDetails,
    message: string = REFUSALS[code][1],
  ) {
    super(message);
  }

  /** Input that has the right shape but makes no sense. */
  static ofField(field: string, problem: string): Refusal {
    return new Refusal("invalid_input", { fields: { [field]: problem } }, `${field}: ${problem}`);
  }

  get status(): number {
    return REFUSALS[this.code][0];
  }

  get body(): RefusalBody {
    return { error: { code: this.code, message: this.message, details: this.details } };
  }
}

/** For Kysely's `executeTakeFirstOrThrow`. */
export const notFound = () => new Refusal("not_found");

export function firstOrNotFound<Row>([row]: Row[]): Row {
  if (row === undefined) throw notFound();
  return row;
}

/** Throws a rule's verdict, if it has one. */
export function enforce(verdict: RefusalCode | undefined, details?: RefusalDetails): void {
  if (verdict) throw new Refusal(verdict, details);
}
