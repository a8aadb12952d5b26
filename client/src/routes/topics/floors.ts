import { EditFloorScreen } from "../../screens/floors/editor/EditFloorScreen";
import { EditPinScreen } from "../../screens/floors/editor/EditPinScreen";
import { ManageFloorsScreen } from "../../screens/floors/editor/ManageFloorsScreen";
import { FloorPlanScreen } from "../../screens/floors/FloorPlanScreen";
import type { ScreenTable } from "../screenTable";

export type FloorParams = {
  FloorPlan: { pinId?: string } | undefined;
  ManageFloors: undefined;
  EditFloor: { id?: string } | undefined;
  EditPin: { floorId: string; id?: string };
};

export const floorScreens: ScreenTable<FloorParams> = {
  FloorPlan: { component: FloorPlanScreen, title: "more.rows.FloorPlan", path: "floor-plans" },
  ManageFloors: {
    component: ManageFloorsScreen,
    title: "floors.floorsAndPins",
    path: "staff/floors",
    staffRow: "layers",
  },
  EditFloor: {
    component: EditFloorScreen,
    title: "floors.floor",
    path: "staff/floor",
    staff: true,
  },
  EditPin: {
    component: EditPinScreen,
    title: "floors.pin",
    path: "staff/floors/:floorId/pin",
    staff: true,
  },
};
