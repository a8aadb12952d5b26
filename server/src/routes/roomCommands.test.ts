import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { bookingCalls, type RoomOrder } from "@library-patron/contract";
import { expect, onTestFinished, test, vi } from "vitest";
import { httpRoomController } from "../adapters/httpRoomController";
import { StandInRooms } from "../adapters/standInRooms";
import type { RoomController } from "../controllers/bookings/roomController";
import { bookingLibrary } from "../testing/bookingLibrary";

const LIGHTS_ON = { device: "lights", value: "on" } as const;

async function checkedIn(rooms?: RoomController) {
  const library = await bookingLibrary({ rooms });
  const { ana } = library;
  const params = await ana.call(bookingCalls.checkIn, {
    params: await library.book(ana, "10:00", "11:00"),
  });
  return {
    ...library,
    params,
    command: (body: RoomOrder) => ana.call(bookingCalls.command, { params, body }),
    devices: async () => (await ana.call(bookingCalls.read, { params })).devices,
  };
}

async function controllerThat(listener: RequestListener, login = "") {
  const server = createServer(listener).listen(0, "127.0.0.1");
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server, "listening");
  return httpRoomController(`http://${login}127.0.0.1:${(server.address() as AddressInfo).port}/`);
}

test("a command reaches the controller as documented, and is remembered", async () => {
  const heard: unknown[] = [];
  const { command, devices, room } = await checkedIn(
    await controllerThat(async (request, reply) => {
      heard.push(request.headers.authorization, await json(request));
      reply.end('{"result":"ok"}');
    }, "lib:p%40ss@"),
  );
  const { id, result } = await command({ device: "ac", value: 21.5 });
  expect(result).toBe("ok");
  expect(heard).toEqual([
    `Basic ${btoa("lib:p@ss")}`,
    { commandId: id, roomId: room.id, roomName: "Oak", device: "ac", value: "21.5" },
  ]);
  expect(await devices()).toEqual({ lights: null, screen: null, ac: "21.5" });
});

test.each([
  [500, '{"result":"ok"}'],
  [200, '{"result":"failed"}'],
  [200, "<h1>It works</h1>"],
])("a controller's %i %s is a failure", async (status, body) => {
  const { command, devices } = await checkedIn(
    await controllerThat((_, reply) => reply.writeHead(status).end(body)),
  );
  expect((await command(LIGHTS_ON)).result).toBe("failed");
  expect((await devices()).lights).toBeNull();
});

test("a controller that stays silent for 10 s has failed", async () => {
  const deadline = new AbortController();
  const { command } = await checkedIn(await controllerThat(() => deadline.abort()));
  const timeout = vi.spyOn(AbortSignal, "timeout").mockReturnValue(deadline.signal);
  onTestFinished(() => timeout.mockRestore());
  expect((await command(LIGHTS_ON)).result).toBe("failed");
  expect(timeout).toHaveBeenCalledWith(10_000);
});

test("without a controller no command succeeds", async () => {
  const { command } = await checkedIn();
  expect((await command(LIGHTS_ON)).result).toBe("failed");
});

test("only whoever is checked in and inside commands the room", async () => {
  const { ana, ben, book, params, setTime } = await checkedIn(new StandInRooms());
  const next = { params: await book(ben, "11:00", "12:00"), body: LIGHTS_ON };
  expect(
    await ana.refusal(bookingCalls.command, { params, body: { device: "ac", value: "31" } }),
  ).toBe("invalid_input");
  expect(await ben.refusal(bookingCalls.command, { params, body: LIGHTS_ON })).toBe("not_found");
  expect(await ben.refusal(bookingCalls.command, next)).toBe("not_checked_in");
  setTime("10:55");
  await ben.call(bookingCalls.checkIn, { params: next.params });
  expect(await ben.refusal(bookingCalls.command, next)).toBe("room_in_use");
  setTime("11:00");
  expect(await ben.call(bookingCalls.command, next)).toMatchObject({ result: "ok" });
  expect(await ana.refusal(bookingCalls.command, { params, body: LIGHTS_ON })).toBe(
    "not_checked_in",
  );
});
