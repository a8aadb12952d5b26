import {
  areaCalls,
  floorCalls,
  itemCalls,
  pinCalls,
  PLAN_LIMITS,
  shelfRangeCalls,
} from "@library-patron/contract";
import { expect, test } from "vitest";
import { Drawing } from "../demo/building/Drawing";
import { testLibrary } from "../testing/testLibrary";

async function libraryWithShelf() {
  const world = await testLibrary();
  const { app, staff } = world;
  const floor = await staff.call(floorCalls.create, { body: { name: "Ground", level: 0 } });
  const shelf = { label: "Science", kind: "shelf", x: 750, y: 250, floorId: floor.id } as const;
  const pin = await staff.call(pinCalls.create, { body: shelf });
  const headers = { authorization: `Bearer ${staff.token}` };
  function upload(content: Buffer | string) {
    const body = new FormData();
    body.append("file", new Blob([Buffer.from(content)], { type: "image/png" }), "plan.png");
    return app.inject({ method: "POST", url: `/api/floors/${floor.id}/plan`, headers, body });
  }
  return { ...world, floor, shelf, pin, headers, upload };
}

test("a plan is served as it was uploaded, and pins keep their places on it", async () => {
  const { app, headers, upload } = await libraryWithShelf();
  const png = new Drawing(300, 400).toPng();
  const floor = (await upload(png)).json();
  expect(floor).toMatchObject({ width: 300, height: 400, pins: [{ x: 150, y: 100 }] });

  const served = await app.inject({ url: `/api${floor.planImageUrl}`, headers });
  expect(served.rawPayload.equals(png)).toBe(true);
  expect(served.headers).toMatchObject({
    "content-type": "image/png",
    "x-content-type-options": "nosniff",
  });
  expect((await app.inject(`/api${floor.planImageUrl}`)).statusCode).toBe(401);
  const next = (await upload(new Drawing(30, 40).toPng())).json();
  expect(next.planImageUrl).not.toBe(floor.planImageUrl);
});

test("a plan is judged by its content, whatever it is called", async () => {
  const { upload } = await libraryWithShelf();
  const codeOf = async (content: Buffer | string) => (await upload(content)).json().error.code;
  expect(await codeOf('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).toBe(
    "not_a_plan_image",
  );
  expect(await codeOf("")).toBe("not_a_plan_image");
  expect(await codeOf(new Drawing(9, 9).toPng().subarray(0, 18))).toBe("not_a_plan_image");
  expect(await codeOf(new Drawing(PLAN_LIMITS.imageSide + 1, 1).toPng())).toBe("plan_too_large");
  expect(await codeOf(Buffer.alloc(PLAN_LIMITS.imageBytes + 1))).toBe("too_large");
});

test("a copy gets the pin of its shelf range, until the floor is deleted", async () => {
  const { staff, db, title, floor, pin } = await libraryWithShelf();
  const { barcode } = await title();
  await db.updateTable("copies").set({ shelfMark: "576.8 DAR" }).execute();
  const copy = () => staff.call(itemCalls.readCopy, { params: { barcode } });
  await staff.call(shelfRangeCalls.create, {
    params: pin,
    body: { firstMark: "500", lastMark: "599" },
  });
  expect(await copy()).toMatchObject({ floorId: floor.id, pinId: pin.id });

  const area = await staff.call(areaCalls.create, { body: { name: "Stacks", pinId: pin.id } });
  expect(area.floorName).toBe("Ground");
  await staff.call(floorCalls.remove, { params: floor });
  const nowhere = { floorId: null, pinId: null };
  expect(await copy()).toMatchObject(nowhere);
  expect(await staff.call(areaCalls.read, { params: area })).toMatchObject(nowhere);
});

test("records that contradict the building are refused", async () => {
  const { staff, shelf, pin } = await libraryWithShelf();
  const onPin = { params: pin };
  await staff.call(shelfRangeCalls.create, { ...onPin, body: { location: "Main" } });
  expect([
    await staff.refusal(floorCalls.create, { body: { name: "Again", level: 0 } }),
    await staff.refusal(pinCalls.create, { body: { ...shelf, y: 1001 } }),
    await staff.refusal(pinCalls.replace, { ...onPin, body: { ...shelf, kind: "room" } }),
    await staff.refusal(shelfRangeCalls.create, {
      ...onPin,
      body: { firstMark: "QA76", lastMark: "QA9" },
    }),
    await staff.refusal(areaCalls.create, { body: { name: "A", floorId: "x", pinId: pin.id } }),
  ]).toEqual(["level_taken", "invalid_input", "not_a_shelf", "marks_reversed", "invalid_input"]);
});
