import {
  isAfterToday,
  MAX_OPEN_REQUESTS,
  REQUEST_STATUSES,
  REQUEST_STEPS,
  toIso,
  type ItemRequest,
  type Page,
  type PageQuery,
  type QueuedRequest,
  type RequestDecision,
  type RequestInput,
  type RequestQueueQuery,
} from "@library-patron/contract";
import { newId } from "../models/ids";
import { readPage } from "../models/paging";
import type { RequestRow } from "../models/tables/requests";
import { notFound, Refusal } from "../rules/refusal";
import { ensureRoomForOneMore } from "./counting";
import type { CallerScope, Scope } from "./library";
import { notify } from "./notices";
import { PATRON_COLUMNS, patronOf } from "./patronBriefs";

const OPEN = REQUEST_STATUSES.filter((status) => REQUEST_STEPS[status].length > 0);
const ORDER = { by: "requests.createdAt", id: "requests.id" };

const requestView = (row: RequestRow): ItemRequest => ({ ...row, createdAt: toIso(row.createdAt) });

export async function submitRequest(scope: CallerScope, input: RequestInput): Promise<ItemRequest> {
  const { db, now, settings, caller } = scope;
  if (input.neededBy && !isAfterToday(input.neededBy, now, settings.timeZone)) {
    throw Refusal.ofField("neededBy", "Must be a date after today");
  }
  const own = db.selectFrom("requests").where("userId", "=", caller.id);
  await ensureRoomForOneMore(own.where("status", "in", OPEN), MAX_OPEN_REQUESTS, "request_limit");
  const row: RequestRow = {
    ...input,
    id: newId(),
    userId: caller.id,
    status: "submitted",
    staffNote: null,
    createdAt: now,
  };
  await db.insertInto("requests").values(row).execute();
  return requestView(row);
}

export async function decideRequest(
  scope: Scope,
  id: string,
  { status, staffNote }: RequestDecision,
): Promise<ItemRequest> {
  const request = await scope.db
    .selectFrom("requests")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notFound);
  if (!REQUEST_STEPS[request.status].includes(status)) throw new Refusal("request_decided");

  const change = {
    status,
    staffNote: staffNote === undefined ? request.staffNote : staffNote || null,
  };
  await scope.db.updateTable("requests").set(change).where("id", "=", id).execute();
  const { userId, title } = request;
  await notify(scope, { userId, kind: "request_decided", subjectId: id, title, at: scope.now });
  return requestView({ ...request, ...change });
}

export function listOwnRequests({ db, caller }: CallerScope, page: PageQuery) {
  const own = db.selectFrom("requests").selectAll().where("userId", "=", caller.id);
  return readPage(own, { ...ORDER, direction: "desc" }, page, requestView);
}

export function listRequestQueue(
  { db }: Scope,
  { status, ...page }: RequestQueueQuery,
): Promise<Page<QueuedRequest>> {
  const queue = db
    .selectFrom("requests")
    .innerJoin("users", "users.id", "requests.userId")
    .selectAll("requests")
    .select(PATRON_COLUMNS)
    .where("requests.status", "=", status);
  const direction = OPEN.includes(status) ? "asc" : "desc";
  return readPage(queue, { ...ORDER, direction }, page, (row) => ({
    ...requestView(row),
    patron: patronOf(row),
  }));
}
