import { floorCalls, pinCalls, shelfRangeCalls } from "@library-patron/contract";
import type { PickedFile } from "../device/filePicker";
import { api, keepOffline } from "./api";
import { act, read, upload } from "./endpoints";

function planParts({ id, file }: { id: string; file: PickedFile }) {
  const body = new FormData();
  file.appendTo(body, "file");
  return { params: { id }, body };
}

export const floorsApi = api
  .enhanceEndpoints({ addTagTypes: ["Floors", "ShelfRanges"] })
  .injectEndpoints({
    endpoints: (build) => ({
      floors: read(build, floorCalls.list, ["Floors"]),
      createFloor: act(build, floorCalls.create, ["Floors"]),
      replaceFloor: act(build, floorCalls.replace, ["Floors"]),
      removeFloor: act(build, floorCalls.remove, ["Floors"]),
      uploadPlan: upload(build, floorCalls.uploadPlan, planParts, ["Floors"]),
      createPin: act(build, pinCalls.create, ["Floors"]),
      replacePin: act(build, pinCalls.replace, ["Floors"]),
      removePin: act(build, pinCalls.remove, ["Floors"]),
      shelfRanges: read(build, shelfRangeCalls.list, ["ShelfRanges"]),
      createShelfRange: act(build, shelfRangeCalls.create, ["ShelfRanges"]),
      removeShelfRange: act(build, shelfRangeCalls.remove, ["ShelfRanges"]),
    }),
  });

keepOffline(floorsApi.endpoints.floors);
