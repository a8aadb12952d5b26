import * as z from "zod";
import { call } from "../call";
import {
  barcode,
  byId,
  id,
  instant,
  latitude,
  listOf,
  longitude,
  pageOf,
  pageQuery,
} from "../primitives";

const borrowRefusals = {
  self_checkout_off: [409, "Self-checkout is not available; borrow at the desk"],
  not_verified: [409, "Have your account verified at the desk to use self-checkout"],
  outside_library: [409, "You need to be in the library to borrow"],
  already_yours: [409, "You already have this copy"],
  copy_on_loan: [409, "This copy is on loan; please take it to the desk"],
  held_for_another: [409, "This copy is reserved for someone else; please take it to the desk"],
  not_for_loan: [409, "This item is not for loan"],
  borrowing_suspended: [409, "Borrowing is suspended for this account; ask at the desk"],
  has_overdue: [409, "Return or renew your overdue items first"],
  loan_limit: [409, "Loan limit reached"],
} as const;

const renewalRefusals = {
  loan_closed: [409, "This loan has ended"],
  return_pending: [409, "Withdraw the return request to renew"],
  renewal_limit: [409, "Renewal limit reached"],
  too_overdue: [409, "This loan is too far overdue to renew"],
  reserved_by_others: [409, "Someone is waiting for this title"],
  would_shorten: [409, "Renewing now would make the due date earlier"],
} as const;

export const loanRefusals = {
  unknown_barcode: [404, "No copy has that barcode"],
  barcode_is_isbn: [404, "That is the ISBN; scan the library's label"],
  different_title: [409, "That copy belongs to another title"],
  ...borrowRefusals,
  ...renewalRefusals,
} as const;

export type BorrowRefusal = keyof typeof borrowRefusals;
export type RenewalRefusal = keyof typeof renewalRefusals;
export const borrowRefusalCode = z.enum(Object.keys(borrowRefusals) as BorrowRefusal[]);
const renewalRefusalCode = z.enum(Object.keys(renewalRefusals) as RenewalRefusal[]);

export const loanSchema = z.object({
  id: z.string(),
  userId: z.string().nullable().describe("Null once the borrower's account is deleted"),
  copyBarcode: z.string(),
  itemId: z.string(),
  title: z.string(),
  authors: z.array(z.string()),
  volume: z.string().nullable(),
  borrowedAt: instant,
  dueAt: instant,
  renewCount: z.number(),
  status: z.enum(["active", "return_pending", "returned", "overdue"]),
  overdue: z.boolean().describe("Open and past its due time, whatever the status"),
  returnRequestedAt: instant.nullable(),
  returnedAt: instant.nullable(),
  lost: z.boolean().describe("Closed by a write-off"),
  renewal: z.object({
    left: z.number(),
    dueAt: instant.nullable().describe("The due time that renewing now would give"),
    refusal: renewalRefusalCode.nullable().describe("Why renewing now would fail"),
  }),
});
export type Loan = z.output<typeof loanSchema>;

const selfCheckout = z.object({
  barcode,
  latitude,
  longitude,
  expectedItemId: id.optional().describe("Refuse with `different_title` if the copy is another's"),
});
export type SelfCheckout = z.output<typeof selfCheckout>;

const onOwnLoan = { access: "signed_in", params: byId, answer: loanSchema } as const;

export const loanCalls = {
  borrow: call({
    method: "POST",
    path: "/loans",
    summary: "Borrow a copy while inside the library",
    access: "signed_in",
    body: selfCheckout,
    volatile: ["latitude", "longitude"],
    answer: loanSchema,
  }),
  list: call({
    method: "GET",
    path: "/loans",
    summary: "Your open loans, soonest due first",
    access: "signed_in",
    answer: listOf(loanSchema),
  }),
  history: call({
    method: "GET",
    path: "/loans/history",
    summary: "Your returned loans, newest first",
    access: "signed_in",
    query: pageQuery,
    answer: pageOf(loanSchema),
  }),
  read: call({ ...onOwnLoan, method: "GET", path: "/loans/:id", summary: "One of your loans" }),
  renew: call({ ...onOwnLoan, method: "POST", path: "/loans/:id/renew", summary: "Renew a loan" }),
  requestReturn: call({
    ...onOwnLoan,
    method: "POST",
    path: "/loans/:id/return",
    summary: "Ask to return a loan; it stays yours until it is scanned",
  }),
  withdrawReturn: call({
    ...onOwnLoan,
    method: "DELETE",
    path: "/loans/:id/return",
    summary: "Withdraw a return request",
  }),
};
