import {
  toIso,
  type LibraryEvent,
  type PageQuery,
  type Registration,
} from "@library-patron/contract";
import type { InferResult } from "kysely";
import { readPage } from "../../models/paging";
import type { EventRow } from "../../models/tables/events";
import { notFound, Refusal } from "../../rules/refusal";
import type { CallerScope, Scope } from "../library";

export const loadEvent = ({ db }: Scope, id: string): Promise<EventRow> =>
  db.selectFrom("events").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);

export async function loadComingEvent(scope: Scope, id: string): Promise<EventRow> {
  const event = await loadEvent(scope, id);
  if (event.cancelledAt !== null) throw new Refusal("event_cancelled");
  if (event.end <= scope.now) throw new Refusal("event_over");
  return event;
}

const eventQuery = ({ db, caller }: CallerScope) =>
  db
    .selectFrom("events")
    .leftJoin("registrations as own", (join) =>
      join.onRef("own.eventId", "=", "events.id").on("own.userId", "=", caller.id),
    )
    .selectAll("events")
    .select("own.status as ownStatus")
    .select((eb) => {
      const counted = (status: Registration["status"]) =>
        eb
          .selectFrom("registrations as other")
          .select(({ fn }) => fn.countAll<number>().as("count"))
          .whereRef("other.eventId", "=", "events.id")
          .where("other.status", "=", status);
      return [
        counted("registered").as("registeredCount"),
        counted("waitlisted").as("waitlistedCount"),
        counted("waitlisted").whereRef("other.sequence", "<=", "own.sequence").as("position"),
      ];
    });

function eventView(row: InferResult<ReturnType<typeof eventQuery>>[number]): LibraryEvent {
  const { id, title, description, location, capacity, ownStatus } = row;
  return {
    id,
    title,
    description,
    location,
    capacity,
    ownStatus,
    start: toIso(row.start),
    end: toIso(row.end),
    registeredCount: row.registeredCount ?? 0,
    waitlistedCount: row.waitlistedCount ?? 0,
    cancelled: row.cancelledAt !== null,
    waitlistPosition: ownStatus === "waitlisted" ? row.position : null,
  };
}

const comingEvents = (scope: CallerScope) =>
  eventQuery(scope).where("cancelledAt", "is", null).where("end", ">", scope.now);

export const listEvents = (scope: CallerScope, page: PageQuery) =>
  readPage(
    comingEvents(scope),
    { by: "start", id: "events.id", direction: "asc" },
    page,
    eventView,
  );

export const readEvent = async (scope: CallerScope, id: string) =>
  eventView(await eventQuery(scope).where("events.id", "=", id).executeTakeFirstOrThrow(notFound));

export async function nextRegisteredEvent(scope: CallerScope): Promise<LibraryEvent | null> {
  const row = await comingEvents(scope)
    .where("own.status", "=", "registered")
    .orderBy("start")
    .limit(1)
    .executeTakeFirst();
  return row ? eventView(row) : null;
}
