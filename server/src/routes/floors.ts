import { floorCalls, pinCalls, PLAN_LIMITS, shelfRangeCalls } from "@library-patron/contract";
import { createFloor, listFloors, removeFloor, replaceFloor } from "../controllers/floors/floors";
import { createPin, removePin, replacePin } from "../controllers/floors/pins";
import { inspectPlanImage, loadPlanImage, setPlanImage } from "../controllers/floors/planImages";
import {
  createShelfRange,
  listShelfRanges,
  removeShelfRange,
} from "../controllers/floors/shelfRanges";
import { readScope } from "../controllers/library";
import { performAction } from "../controllers/perform";
import type { Routes } from "./http/api";
import { limitByCaller } from "./http/rateLimits";
import { withUpload } from "./http/uploads";

export const floorRoutes: Routes = (api) => {
  api.read(floorCalls.list, async (scope) => ({ results: await listFloors(scope) }));
  api.action(floorCalls.create, (scope, { body }) => createFloor(scope, body));
  api.action(floorCalls.replace, (scope, { params, body }) => replaceFloor(scope, params.id, body));
  api.action(floorCalls.remove, (scope, { params }) => removeFloor(scope, params.id));

  api.custom(floorCalls.readPlan, async ({ params, reply }) => {
    const { mediaType, content } = await loadPlanImage(await readScope(api.library), params.id);
    return reply
      .type(mediaType)
      .header("x-content-type-options", "nosniff")
      .header("content-security-policy", "default-src 'none'; sandbox")
      .send(content);
  });

  api.custom(
    floorCalls.uploadPlan,
    ({ request, caller, params }) =>
      withUpload(request, PLAN_LIMITS.imageBytes, async ({ bytes }) => {
        const image = await inspectPlanImage(bytes);
        return performAction(api.library, caller, (scope) => setPlanImage(scope, params.id, image));
      }),
    limitByCaller(100, 10),
  );

  api.action(pinCalls.create, (scope, { body }) => createPin(scope, body));
  api.action(pinCalls.replace, (scope, { params, body }) => replacePin(scope, params.id, body));
  api.action(pinCalls.remove, (scope, { params }) => removePin(scope, params.id));

  api.read(shelfRangeCalls.list, async (scope, { params }) => ({
    results: await listShelfRanges(scope, params.id),
  }));
  api.action(shelfRangeCalls.create, (scope, { params, body }) =>
    createShelfRange(scope, params.id, body),
  );
  api.action(shelfRangeCalls.remove, (scope, { params }) => removeShelfRange(scope, params.id));
};
